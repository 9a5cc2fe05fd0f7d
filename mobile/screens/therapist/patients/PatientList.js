import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useListLayout} from './paneLayout';
import PatientFilters from './PatientFilters';
import PatientRow from './PatientRow';
import {useOpenPatient} from './useOpenPatient';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {usePatients} from '../../../src/hooks/patients';
import UploadBanner from '../supervised/UploadBanner';

const EMPTY_PICTURES = {
  all: 'person-walking',
  attention: 'sparkles',
  mine: 'person-walking',
  archived: 'card-index-dividers',
  search: 'magnifying-glass-tilted-left',
};

const PatientList = ({selectedId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openPatient = useOpenPatient();
  const {isNarrow} = useListLayout();
  const [filter, setFilter] = useState('all');
  const [search, setSearch] = useState('');
  const patientsQuery = usePatients({filter, search});
  const emptyKind = search ? 'search' : filter;
  const addPatient = () => navigation.navigate('AddPatient');

  const header = (
    <>
      <ScreenHeader title={t('common.tabs.patients')}>
        <Button icon="add" label={t('common.add')} onPress={addPatient} />
      </ScreenHeader>
      <PatientFilters
        filter={filter}
        onFilterChange={setFilter}
        onSearchChange={setSearch}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      picture={EMPTY_PICTURES[emptyKind]}
      title={t(`patients.empty.${emptyKind}.title`)}
      message={t(`patients.empty.${emptyKind}.message`, {search})}>
      {emptyKind === 'all' && (
        <Button
          icon="add"
          label={t('patients.form.addTitle')}
          onPress={addPatient}
        />
      )}
    </EmptyState>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <UploadBanner />
      <PagedList
        key={filter}
        query={patientsQuery}
        emptyState={emptyState}
        extraData={selectedId}
        renderRow={patient => (
          <PatientRow
            patient={patient}
            isSelected={patient.id === selectedId}
            hasAvatar={!isNarrow}
            onOpen={openPatient}
          />
        )}
      />
    </Screen>
  );
};

export default PatientList;
