import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import OverviewTab from './OverviewTab';
import PatientMenu from './PatientMenu';
import SessionsTab from './SessionsTab';
import Button from '../../../components/Button';
import EqualColumns from '../../../components/EqualColumns';
import QueryScreen from '../../../components/QueryScreen';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SegmentedControl from '../../../components/SegmentedControl';
import {usePatient} from '../../../src/hooks/patients';

const TABS = {
  overview: {Content: OverviewTab, isScrollable: true},
  sessions: {Content: SessionsTab, isScrollable: false},
};

const LoadedPatientDetail = ({patient, onBack}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [tabName, setTabName] = useState('overview');
  const {Content, isScrollable} = TABS[tabName];

  const subtitle = t('patientDetail.subtitle', {
    age: moment().year() - patient.birthYear,
    side: t(`patientDetail.sides.${patient.affectedSide}`),
    week: moment().diff(patient.strokeDate, 'weeks') + 1,
  });
  const header = (
    <>
      <ScreenHeader
        title={patient.displayName}
        subtitle={subtitle}
        onBack={onBack}>
        <PatientMenu patient={patient} />
      </ScreenHeader>
      <SegmentedControl
        isTabs
        options={Object.keys(TABS).map(value => ({
          value,
          label: t(`patientDetail.tabs.${value}`),
        }))}
        value={tabName}
        onChange={setTabName}
      />
    </>
  );
  const footer = patient.status !== 'archived' && (
    <EqualColumns>
      <Button
        variant="tonal"
        label={t('assessment.title')}
        onPress={() =>
          navigation.navigate('Assessment', {patientId: patient.id})
        }
      />
    </EqualColumns>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      isScrollable={isScrollable}
      isFullWidth>
      <Content patient={patient} />
    </Screen>
  );
};

/** A patient's page: a screen of its own with `onBack`, or a pane without. */
const PatientDetail = ({patientId, onBack}) => {
  const {t} = useTranslation();
  return (
    <QueryScreen
      queries={[usePatient(patientId)]}
      title={t('patientDetail.title')}
      onBack={onBack}>
      {patient => <LoadedPatientDetail patient={patient} onBack={onBack} />}
    </QueryScreen>
  );
};

export default PatientDetail;
