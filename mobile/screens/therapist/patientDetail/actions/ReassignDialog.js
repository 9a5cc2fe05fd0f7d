import {useTranslation} from 'react-i18next';

import Avatar from '../../../../components/Avatar';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Dialog from '../../../../components/Dialog';
import ErrorBanner from '../../../../components/ErrorBanner';
import Icon from '../../../../components/Icon';
import {Column} from '../../../../components/layout';
import ListRow from '../../../../components/ListRow';
import QueryContent from '../../../../components/QueryContent';
import {useToast} from '../../../../src/context/ToastContext';
import {useUpdatePatient} from '../../../../src/hooks/patients';
import {useTherapists} from '../../../../src/hooks/therapists';

const TherapistOption = ({name, isSelected, ...cardProps}) => (
  <Card
    {...cardProps}
    role="radio"
    aria-label={name}
    aria-checked={isSelected}
    isSelected={isSelected}>
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      trailing={isSelected && <Icon name="checkmark-circle" color="link" />}
    />
  </Card>
);

const ReassignDialog = ({patient, onClose}) => {
  const {t} = useTranslation();
  const showToast = useToast();
  const therapistsQuery = useTherapists();
  const update = useUpdatePatient(patient.id);
  const title = t('patientDetail.actions.reassign.title');

  const assignTherapist = ({id, displayName: name}) =>
    update.mutate(
      {therapistId: id},
      {
        onSuccess: () => {
          showToast(t('patientDetail.actions.reassign.done', {name}));
          onClose();
        },
      },
    );

  const renderOption = therapist => (
    <TherapistOption
      key={therapist.id}
      name={therapist.displayName}
      isSelected={therapist.id === patient.therapistId}
      disabled={update.isPending}
      onPress={() => assignTherapist(therapist)}
    />
  );

  return (
    <Dialog
      title={title}
      message={t('patientDetail.actions.reassign.message')}
      onClose={onClose}>
      <ErrorBanner error={update.error} />
      <QueryContent queries={[therapistsQuery]} skeletonRowCount={2}>
        {therapists => (
          <Column gap={8} role="radiogroup" aria-label={title}>
            {therapists.filter(({isActive}) => isActive).map(renderOption)}
          </Column>
        )}
      </QueryContent>
      <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
};

export default ReassignDialog;
