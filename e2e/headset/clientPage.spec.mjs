import {expect, getClientUrl, test} from './clientFixtures.mjs';
import {enterPairingCode, startPairedSession} from './clientSteps.mjs';
import {getButton, getHeading, tapButton} from '../support/app.mjs';

test('a browser without a headset says so', async ({page}) => {
  await page.goto(getClientUrl());

  await expect(getHeading(page, 'Open this page in a headset')).toBeVisible();
});

test('a wrong pairing code is refused', async ({headsetPage}) => {
  await enterPairingCode(headsetPage, '000000');

  await expect(headsetPage.getByRole('alert')).toHaveText(
    'Code invalid or expired',
  );
});

test('a failed download offers a retry', async ({secondPage: page}) => {
  await page.addInitScript(() => {
    navigator.xr.isSessionSupported = async () => true;
  });
  await page.route('**/*.glb', route => route.abort(), {times: 1});
  await page.goto(getClientUrl());
  await expect(getHeading(page, 'The exercises did not load')).toBeVisible();

  await tapButton(page, 'Try again');

  await expect(getHeading(page, 'Enter the pairing code')).toBeVisible();
});

test('a denied immersive session shows an error and keeps Start enabled', async ({
  headsetPage,
  therapist,
}) => {
  await headsetPage.evaluate(() => {
    navigator.xr.requestSession = () =>
      Promise.reject(new window.DOMException('Denied', 'NotAllowedError'));
  });

  await startPairedSession(headsetPage, therapist);

  await expect(headsetPage.getByRole('alert')).toContainText(
    'Allow virtual reality for this page',
  );
  await expect(getButton(headsetPage, 'Start')).toBeEnabled();
});
