import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

/** Calls `onBack` instead of leaving the screen when Android's back is pressed. */
export const useBackAction = onBack => {
  const navigation = useNavigation();
  const handleBack = useEffectEvent(onBack);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          handleBack();
        }
      }),
    [navigation],
  );
};
