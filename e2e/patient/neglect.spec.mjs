import {createPatient, publishPlan} from '../support/api.mjs';
import {getButton, signInPatient, tapButton} from '../support/app.mjs';
import {TABLET_VIEWPORT, expect, test} from '../support/fixtures.mjs';

const getScreenSide = async locator => {
  const {x, width} = await locator.boundingBox();
  return x + width / 2 < TABLET_VIEWPORT.width / 2 ? 'left' : 'right';
};

test.use({viewport: TABLET_VIEWPORT});

for (const [neglectSide, controlSide] of [
  ['left', 'right'],
  ['right', 'left'],
]) {
  test(`${neglectSide} neglect moves the controls to the ${controlSide}`, async ({
    page,
    therapist,
  }) => {
    const patient = await createPatient(therapist, {neglectSide});
    await publishPlan(therapist, patient);
    await signInPatient(page, patient);
    expect(await getScreenSide(page.getByTestId('anchor-bar'))).toBe(
      neglectSide,
    );

    await tapButton(page, 'Start');
    expect(await getScreenSide(getButton(page, 'Back'))).toBe(controlSide);

    await tapButton(page, 'I am ready');
    expect(await getScreenSide(getButton(page, 'Pause'))).toBe(controlSide);
  });
}
