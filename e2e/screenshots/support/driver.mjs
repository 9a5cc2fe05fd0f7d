import {expect} from '@playwright/test';

import {captureVariants} from './capture.mjs';
import {getButton, tapButton} from '../../support/app.mjs';

const COUNTDOWN_DURATION_MS = 3000;

/** Returns steps through the app that name each control by its locale key. */
export const createDriver = ({page, t, language, variants}) => {
  // A control's name can continue with its value, as a row's does.
  const getControl = (role, key, values) =>
    page.getByRole(role, {name: t(key, values)}).first();
  const tapControl = (role, key, values) => getControl(role, key, values).tap();
  const tap = (key, values) => getButton(page, t(key, values)).first().tap();
  /** Taps the button whose label is `key` with any number as `placeholder`. */
  const tapNumbered = (key, placeholder) =>
    tapButton(
      page,
      new RegExp(t(key, {[placeholder]: 2}).replace('2', '\\d+')),
    );
  const fill = (key, text) =>
    page.getByRole('textbox', {name: t(key), exact: true}).fill(text);
  const waitForText = (key, values) =>
    expect(
      page.getByText(t(key, values)).filter({visible: true}).last(),
    ).toBeVisible();

  const capture = async (name, {isLoading = false, ...options} = {}) => {
    await expect(getControl('progressbar', 'common.loading')).toBeVisible({
      visible: isLoading,
    });
    await captureVariants({page, variants, name, ...options});
  };

  const captureAndCancel = async name => {
    await capture(name);
    await tap('common.cancel');
  };

  const submitPin = async (pin = '1234') => {
    for (const digit of pin) {
      await tapButton(page, digit);
    }
    await tap('common.continue');
  };

  const signInTherapist = async ({api, email, password}) => {
    await api.patch('/me', {language});
    await page.goto('/');
    await tap('auth.invite.therapist');
    await fill('auth.email.label', email);
    await fill('auth.therapist.password', password);
    await tap('auth.therapist.submit');
    await expect(getButton(page, t('auth.therapist.submit'))).toBeHidden();
  };

  const signInPatient = async ({inviteCode}) => {
    await page.goto('/');
    await fill('auth.invite.codeLabel', inviteCode);
    await tap('common.continue');
    await submitPin();
    await submitPin();
    await expect(getButton(page, '1')).toBeHidden();
  };

  const startExercise = async () => {
    await tap('player.instructions.start');
    await expect(page.getByRole('timer')).toBeVisible();
    await page.clock.fastForward(COUNTDOWN_DURATION_MS);
    await expect(page.getByText(t('player.getReady'))).toBeHidden();
  };

  const selectNumber = value =>
    page.getByRole('radio', {name: new RegExp(`^${value}\\b`)}).tap();

  const submitRatings = async ratings => {
    for (const rating of ratings) {
      await selectNumber(rating);
      await tap('common.next');
    }
  };

  return {
    t,
    capture,
    captureAndCancel,
    fill,
    selectNumber,
    signInPatient,
    signInTherapist,
    startExercise,
    submitPin,
    submitRatings,
    tap,
    tapControl,
    tapNumbered,
    waitForText,
  };
};
