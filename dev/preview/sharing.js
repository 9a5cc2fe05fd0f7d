export const sharing = {
  shareText: message => navigator.clipboard.writeText(message),
};
