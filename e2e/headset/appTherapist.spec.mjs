import {createColleague} from '../support/api.mjs';
import {
  getButton,
  getHeading,
  openTab,
  signInTherapist,
  tapButton,
  tapDialogButton,
} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {pairHeadset, submitPairingCode} from '../support/headsetApi.mjs';

const openHeadsetsTab = async (page, therapist) => {
  await signInTherapist(page, therapist);
  await openTab(page, 'Headsets');
};

const getCard = (page, label) => page.getByRole('group', {name: label});

test('pairing is confirmed when the headset enters the code', async ({
  page,
  therapist,
}) => {
  await openHeadsetsTab(page, therapist);
  await tapButton(page, 'Pair a headset');
  await page.getByLabel('Headset name').fill('Gym 1');
  await tapButton(page, 'Get pairing code');

  await submitPairingCode(await page.getByText(/^\d{3} \d{3}$/).innerText());

  await expect(getHeading(page, 'Headset paired')).toBeVisible();
  await tapButton(page, 'Done');
  await expect(getCard(page, 'Gym 1')).toContainText('Last seen');
});

test('a headset is lent to a patient', async ({page, therapist, patient}) => {
  await pairHeadset(therapist, 'Gym 1');
  await openHeadsetsTab(page, therapist);
  const dialog = page.getByRole('dialog');

  await tapButton(page, 'Lend to a patient');
  await dialog.getByRole('button', {name: patient.displayName}).tap();
  await tapButton(dialog, 'Lend');

  await expect(getCard(page, 'Gym 1')).toContainText('Lent to Rosa Marín');
});

test('a lent headset is returned', async ({page, therapist, patient}) => {
  const {id} = await pairHeadset(therapist, 'Gym 1');
  await therapist.api.post(`/headsets/${id}/lend`, {patientId: patient.id});
  await openHeadsetsTab(page, therapist);

  await tapButton(page, 'Mark as returned');
  await tapDialogButton(page, 'Mark as returned');

  await expect(getCard(page, 'Gym 1')).toContainText('In the clinic');
});

test('a headset is renamed', async ({page, therapist}) => {
  await pairHeadset(therapist, 'Gym 1');
  await openHeadsetsTab(page, therapist);

  await tapButton(page, 'More actions');
  await tapButton(page, 'Rename');
  await page.getByLabel('Headset name').fill('Ward 2');
  await tapButton(page, 'Save');

  await expect(getCard(page, 'Ward 2')).toBeVisible();
});

test('a revoked headset loses access', async ({page, therapist}) => {
  const headset = await pairHeadset(therapist, 'Gym 1');
  await openHeadsetsTab(page, therapist);

  await tapButton(page, 'More actions');
  await tapButton(page, 'Revoke');
  await tapButton(
    page.getByRole('dialog', {name: 'Revoke “Gym 1”?'}),
    'Revoke',
  );

  await expect(getCard(page, 'Gym 1')).toContainText('Revoked');
  await expect(headset.pollJob()).rejects.toThrow('headset_revoked');
});

test('a therapist who is not an admin can only lend', async ({
  page,
  therapist,
}) => {
  await pairHeadset(therapist, 'Gym 1');

  await openHeadsetsTab(page, await createColleague(therapist));

  await expect(getButton(page, 'Lend to a patient')).toBeVisible();
  await expect(getButton(page, /^(Pair|More actions)$/)).toHaveCount(0);
});
