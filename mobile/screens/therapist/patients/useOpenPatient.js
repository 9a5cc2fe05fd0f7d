import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import {useListLayout} from './paneLayout';

/** Returns `openPatient(patientId)`: beside the list on a tablet, above it on a phone. */
export const useOpenPatient = () => {
  const navigation = useNavigation();
  const {isSplit} = useListLayout();

  return useCallback(
    patientId => {
      navigation.dispatch(
        StackActions.popTo('Tabs', {screen: 'Patients', params: {patientId}}),
      );
      if (!isSplit) {
        navigation.navigate('PatientDetail', {patientId});
      }
    },
    [navigation, isSplit],
  );
};
