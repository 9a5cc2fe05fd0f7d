import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import {useTheme} from '../../../src/theme';

/** Returns `openPatient(patientId)`: beside the list on a tablet, above it on a phone. */
export const useOpenPatient = () => {
  const navigation = useNavigation();
  const {isWide} = useTheme();

  return useCallback(
    patientId => {
      navigation.dispatch(
        StackActions.popTo('Tabs', {screen: 'Patients', params: {patientId}}),
      );
      if (!isWide) {
        navigation.navigate('PatientDetail', {patientId});
      }
    },
    [navigation, isWide],
  );
};
