import {trigger} from 'react-native-haptic-feedback';

export const haptics = {
  playHit: () => trigger('impactMedium'),
  playSuccess: () => trigger('notificationSuccess'),
};
