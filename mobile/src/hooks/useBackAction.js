import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import {useServices} from '../context/ServicesContext';

/**
 * Calls `onBack` instead of leaving the screen when Android's back is pressed.
 * The navigator's own events would miss a press on a stack's first screen.
 */
export const useBackAction = onBack => {
  const {backButton} = useServices();
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (isFocused) {
      return backButton.subscribe(() => handleBack());
    }
  }, [backButton, isFocused]);
};
