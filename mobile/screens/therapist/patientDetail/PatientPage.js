import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import MainActions from './actions/MainActions';
import PatientMenu from './actions/PatientMenu';
import HistoryTab from './history/HistoryTab';
import OverviewTab from './overview/OverviewTab';
import ProgressTab from './progress/ProgressTab';
import SessionsTab from './sessions/SessionsTab';
import {Column} from '../../../components/layout';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SegmentedControl from '../../../components/SegmentedControl';
import {useDetailLayout} from '../patients/paneLayout';

const TABS = {
  overview: {Content: OverviewTab, isScrollable: true},
  progress: {Content: ProgressTab, isScrollable: false},
  sessions: {Content: SessionsTab, isScrollable: false},
  history: {Content: HistoryTab, isScrollable: false},
};

const PatientPage = ({patient, onBack}) => {
  const {t} = useTranslation();
  const [layout, onLayout] = useDetailLayout();
  const [tabName, setTabName] = useState('overview');
  const {Content, isScrollable} = TABS[tabName];

  const renderActions = position =>
    position === layout?.actionPosition &&
    patient.status !== 'archived' && (
      <MainActions patient={patient} isFullWidth={position !== 'header'} />
    );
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
        {renderActions('header')}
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

  return (
    <Column fill onLayout={onLayout}>
      <Screen
        header={header}
        footer={renderActions('footer')}
        isScrollable={isScrollable}
        isFullWidth>
        {layout && (
          <Content
            patient={patient}
            columnCount={layout.columnCount}
            actions={renderActions('content')}
          />
        )}
      </Screen>
    </Column>
  );
};

export default PatientPage;
