import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDebounce} from 'use-debounce';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import Dialog from '../../../components/Dialog';
import SearchField, {
  SEARCH_DEBOUNCE_MS,
} from '../../../components/fields/SearchField';
import Icon from '../../../components/Icon';
import {Column} from '../../../components/layout';
import ListRow from '../../../components/ListRow';
import QueryContent from '../../../components/QueryContent';
import Touchable from '../../../components/Touchable';
import {useLendHeadset} from '../../../src/hooks/headsets';
import {usePatients} from '../../../src/hooks/patients';
import {useFormat} from '../../../src/locales/useFormat';

const MAX_ROW_COUNT = 5;

const PatientSearch = ({onSelect}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const [typedText, setTypedText] = useState('');
  const [search] = useDebounce(typedText.trim(), SEARCH_DEBOUNCE_MS);
  const patientsQuery = usePatients({filter: 'all', search});

  const renderPatients = patients => (
    <Column gap={8}>
      {patients.slice(0, MAX_ROW_COUNT).map(patient => (
        <Touchable key={patient.id} onPress={() => onSelect(patient)}>
          <ListRow
            leading={<Avatar name={patient.displayName} />}
            title={patient.displayName}
            subtitle={t('patients.strokeOn', {
              date: formatDate(patient.strokeDate),
            })}
            trailing={<Icon name="chevron-forward" color="secondaryText" />}
          />
        </Touchable>
      ))}
      {patients.length === 0 && (
        <AppText color="secondaryText" align="center">
          {t('headsets.actions.lend.noMatch')}
        </AppText>
      )}
      {patients.length > MAX_ROW_COUNT && (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('headsets.actions.lend.moreMatches')}
        </AppText>
      )}
    </Column>
  );

  return (
    <>
      <SearchField
        label={t('patients.search')}
        value={typedText}
        onChange={setTypedText}
      />
      <QueryContent queries={[patientsQuery]} skeletonRowCount={2}>
        {renderPatients}
      </QueryContent>
    </>
  );
};

const LendDialog = ({headset, onClose}) => {
  const {t} = useTranslation();
  const lendHeadset = useLendHeadset();
  const [patient, setPatient] = useState(null);

  if (!patient) {
    return (
      <Dialog
        title={t('headsets.actions.lend.label')}
        message={headset.label}
        onClose={onClose}>
        <PatientSearch onSelect={setPatient} />
        <Button
          variant="outline"
          label={t('common.cancel')}
          onPress={onClose}
        />
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      title={t('headsets.actions.lend.title', {
        label: headset.label,
        name: patient.displayName,
      })}
      message={t('headsets.actions.lend.message')}
      confirmLabel={t('headsets.actions.lend.confirm')}
      mutation={lendHeadset}
      onConfirm={() =>
        lendHeadset.mutate(
          {headsetId: headset.id, patientId: patient.id},
          {onSuccess: onClose},
        )
      }
      onClose={onClose}
    />
  );
};

export default LendDialog;
