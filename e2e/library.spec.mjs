import {
  getButton,
  openTab,
  selectRadio,
  signInTherapist,
  tapButton,
} from './support/app.mjs';
import {expect, test} from './support/fixtures.mjs';
import {skipCountdown, stopExercise, tapTargets} from './support/player.mjs';

test.beforeEach(async ({page, therapist}) => {
  await page.clock.install();
  await signInTherapist(page, therapist);
  await openTab(page, 'Library');
});

test('the filters narrow the library by discipline and device', async ({
  page,
}) => {
  await selectRadio(page, 'Cognitive');
  await page.getByRole('checkbox', {name: 'Headset'}).tap();

  await expect(page.getByText('1 exercise', {exact: true})).toBeVisible();
  await expect(getButton(page, 'Find them all')).toBeVisible();
});

test('an exercise shows its video, body side, precautions and metrics', async ({
  page,
}) => {
  await tapButton(page, 'Tap the targets');

  await expect(page.locator('video')).toBeVisible();
  for (const text of ['Affected side', 'Support the forearm', 'Throughput']) {
    await expect(page.getByText(text)).toBeVisible();
  }
});

test('trying an exercise saves no session', async ({page, therapist}) => {
  await tapButton(page, 'Tap the targets');
  await tapButton(page, 'Increase: Level');
  await tapButton(page, 'Try level 2');
  await tapButton(page, 'I am ready');
  await skipCountdown(page);
  await tapTargets(page, 2);
  await page.clock.fastForward(40000);

  await stopExercise(page);
  await tapButton(page, 'Done');

  await expect(getButton(page, 'Try level 2')).toBeVisible();
  expect((await therapist.api.get('/sessions')).results).toEqual([]);
});
