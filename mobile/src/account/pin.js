import {ApiError} from '../api/errors';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MS = 15 * 60 * 1000;

const getPinName = userId => `pin/${userId}`;

export const storePin = (secretStore, userId, pin) =>
  secretStore.writeValue(getPinName(userId), {
    pin,
    failureCount: 0,
    lockedUntil: 0,
  });

export const removePin = (secretStore, userId) =>
  secretStore.removeValues([getPinName(userId)]);

/**
 * Checks `typedPin` on the device, so it works offline. Throws the errors that
 * the server would: `invalid_pin`, and `locked_out` after five failures.
 */
export const verifyPin = async (secretStore, userId, typedPin) => {
  const record = await secretStore.readValue(getPinName(userId));
  const updateRecord = changes =>
    secretStore.writeValue(getPinName(userId), {...record, ...changes});

  // The cap keeps a clock that was set back from extending the lockout.
  const remainingMs = Math.min(record.lockedUntil - Date.now(), LOCKOUT_MS);
  if (remainingMs > 0) {
    await updateRecord({lockedUntil: Date.now() + remainingMs});
    throw new ApiError({
      code: 'locked_out',
      detail: `The PIN is locked for ${remainingMs} ms.`,
      retryAfter: Math.ceil(remainingMs / 1000),
    });
  }
  if (typedPin !== record.pin) {
    const failureCount = record.failureCount + 1;
    await updateRecord(
      failureCount < MAX_FAILURE_COUNT
        ? {failureCount}
        : {failureCount: 0, lockedUntil: Date.now() + LOCKOUT_MS},
    );
    throw new ApiError({
      code: 'invalid_pin',
      detail: 'typedPin does not match.',
    });
  }
  if (record.failureCount > 0) {
    await updateRecord({failureCount: 0});
  }
};

export const hasPin = async (secretStore, userId) =>
  (await secretStore.readValue(getPinName(userId))) !== undefined;
