import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import PatientList from './PatientList';
import EmptyState from '../../../components/EmptyState';
import {useTheme, useThemedStyles} from '../../../src/theme';
import PatientDetail from '../patientDetail/PatientDetail';

/** The patient list. From 768 dp, the patient in `route.params` is beside it. */
const PatientsScreen = ({route}) => {
  const {t} = useTranslation();
  const {isWide} = useTheme();
  const styles = useThemedStyles(createStyles);
  const patientId = route.params?.patientId;

  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.sidePane : styles.mainPane}>
        <PatientList selectedId={isWide ? patientId : undefined} />
      </View>
      {isWide && (
        <View style={styles.mainPane}>
          {patientId ? (
            <PatientDetail key={patientId} patientId={patientId} />
          ) : (
            <EmptyState
              picture="card-index-dividers"
              title={t('patients.select.title')}
              message={t('patients.select.message')}
            />
          )}
        </View>
      )}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    panes: {flex: 1, flexDirection: 'row', backgroundColor: colors.background},
    sidePane: {
      width: '42%',
      maxWidth: 380,
      borderRightWidth: 1,
      borderColor: colors.divider,
    },
    mainPane: {flex: 1},
  });

export default PatientsScreen;
