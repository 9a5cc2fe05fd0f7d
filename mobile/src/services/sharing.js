import Share from 'react-native-share';

export const sharing = {
  shareText: message => Share.open({message, failOnCancel: false}),
};
