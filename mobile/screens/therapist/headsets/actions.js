export const ACTION_ICONS = {
  code: 'keypad-outline',
  lend: 'home-outline',
  return: 'arrow-undo-outline',
  rename: 'create-outline',
  renew: 'refresh',
  revoke: 'ban-outline',
};

/** Returns the name of the action on the headset's card, or null if the user has none. */
export const getMainAction = ({status, lentToId}, isAdmin) => {
  if (status === 'paired') {
    return lentToId ? 'return' : 'lend';
  }
  return status === 'pairing' && isAdmin ? 'code' : null;
};

export const listAdminActions = ({status}) =>
  status === 'paired' ? ['rename', 'renew', 'revoke'] : ['rename', 'revoke'];
