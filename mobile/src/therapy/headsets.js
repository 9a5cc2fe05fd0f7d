export const AVAILABILITY_TONES = {
  ready: 'success',
  busy: 'primary',
  off: 'neutral',
  pairing: 'warning',
  revoked: 'error',
};

/** Returns a key of AVAILABILITY_TONES. */
export const getAvailability = ({status, isOnline, isBusy}) => {
  if (status !== 'paired') {
    return status;
  }
  if (!isOnline) {
    return 'off';
  }
  return isBusy ? 'busy' : 'ready';
};
