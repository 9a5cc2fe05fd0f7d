/**
 * The deviceSecret for an invite is stored before it is sent, and until the
 * patient is signed in. With it, the server accepts the same code again after a
 * lost response or an interrupted sign-in.
 */
import {v4 as createUuid} from 'uuid';

const SECRET_NAME = 'pendingSecret';

export const loadPendingSecret = async secretStore => {
  const deviceSecret =
    (await secretStore.readValue(SECRET_NAME)) ?? createUuid();
  await secretStore.writeValue(SECRET_NAME, deviceSecret);
  return deviceSecret;
};

export const removePendingSecret = secretStore =>
  secretStore.removeValues([SECRET_NAME]);
