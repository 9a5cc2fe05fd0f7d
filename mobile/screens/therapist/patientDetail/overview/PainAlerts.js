import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Banner from '../../../../components/Banner';
import NoteDialog from '../../../../components/NoteDialog';
import QueryContent from '../../../../components/QueryContent';
import {
  useAcknowledgePainAlert,
  useOpenPainAlerts,
} from '../../../../src/hooks/painAlerts';
import {useFormat} from '../../../../src/locales/useFormat';

const PainAlert = ({alert}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const acknowledge = useAcknowledgePainAlert(alert.patientId);
  const [isReviewing, setIsReviewing] = useState(false);
  const title = t('patientDetail.pain.title', {pain: alert.pain});
  const exercise = t(`catalogue.titles.${alert.exerciseId}`);

  return (
    <>
      <Banner
        tone="error"
        icon="alert-circle"
        title={title}
        message={`${exercise} · ${formatShortDate(alert.localDate)}`}
        actionLabel={t('patientDetail.review')}
        onPress={() => setIsReviewing(true)}
      />
      {isReviewing && (
        <NoteDialog
          title={title}
          message={t('patientDetail.pain.message', {exercise})}
          noteLabel={t('patientDetail.pain.note')}
          confirmLabel={t('patientDetail.pain.acknowledge')}
          mutation={acknowledge}
          onConfirm={note => acknowledge.mutate({id: alert.id, note})}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </>
  );
};

const PainAlerts = ({patientId}) => (
  <QueryContent queries={[useOpenPainAlerts(patientId)]} skeletonRowCount={1}>
    {alerts => alerts.map(alert => <PainAlert key={alert.id} alert={alert} />)}
  </QueryContent>
);

export default PainAlerts;
