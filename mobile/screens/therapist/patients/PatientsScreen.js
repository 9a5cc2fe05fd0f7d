import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useListLayout} from './paneLayout';
import PatientList from './PatientList';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import {useDeletedPatientCleanup} from '../../../src/hooks/patientDeletion';
import {useThemedStyles} from '../../../src/theme';
import PatientDetail from '../patientDetail/PatientDetail';

/** The patient list. On a tablet, the patient in `route.params` is beside it. */
const PatientsScreen = ({route}) => {
  const {t} = useTranslation();
  const {isSplit, maxListWidth} = useListLayout();
  const styles = useThemedStyles(createStyles);
  const patientId = route.params?.patientId;
  useDeletedPatientCleanup();

  return (
    <View style={styles.panes}>
      <View
        style={
          isSplit
            ? [styles.sidePane, {maxWidth: maxListWidth}]
            : styles.mainPane
        }>
        <PatientList selectedId={isSplit ? patientId : undefined} />
      </View>
      {isSplit && (
        <View style={styles.mainPane}>
          {patientId ? (
            <PatientDetail key={patientId} patientId={patientId} />
          ) : (
            <Screen>
              <EmptyState
                picture="card-index-dividers"
                title={t('patients.select.title')}
                message={t('patients.select.message')}
              />
            </Screen>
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
      width: '45%',
      borderRightWidth: 1,
      borderColor: colors.divider,
    },
    mainPane: {flex: 1},
  });

export default PatientsScreen;
