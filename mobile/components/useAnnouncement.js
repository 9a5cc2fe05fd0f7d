import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader say each new `message`. `aria-live` does so only on Android. */
export const useAnnouncement = message => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
};
