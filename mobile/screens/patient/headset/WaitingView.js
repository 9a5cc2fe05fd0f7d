import {useTranslation} from 'react-i18next';

import StatusScreen from './StatusScreen';
import SymbolCard from './SymbolCard';
import TabletButton from './TabletButton';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import {useToast} from '../../../src/context/ToastContext';
import {useJobAgeSec} from '../../../src/hooks/headsetJobs';
import {useFormat} from '../../../src/locales/useFormat';
import {PICKUP_TIMEOUT_SEC} from '../../../src/therapy/headsetJobs';

const WaitingView = ({
  job,
  cancelJob,
  onUseTablet,
  onClose,
  ...screenProps
}) => {
  const {t} = useTranslation();
  const {formatClock} = useFormat();
  const showToast = useToast();
  const ageSec = useJobAgeSec(job);
  const isOverdue = ageSec >= PICKUP_TIMEOUT_SEC;

  const cancelAndLeave = onLeave =>
    cancelJob.mutate(job, {
      onSuccess: () => onLeave(),
      onError: error => {
        // After a 409 the screen shows the job's new state. A lost connection must not block the tablet.
        if (error.status !== 409) {
          showToast(t('headsets.job.notCancelled'));
          onLeave();
        }
      },
    });

  const footer = isOverdue && (
    <>
      <TabletButton
        disabled={cancelJob.isPending}
        onPress={() => cancelAndLeave(onUseTablet)}
      />
      <Button
        variant="outline"
        label={t('common.cancel')}
        disabled={cancelJob.isPending}
        onPress={() => cancelAndLeave(onClose)}
      />
    </>
  );

  return (
    <StatusScreen
      {...screenProps}
      isPulsing
      title={t('headsets.job.queued.title')}
      message={t(
        isOverdue ? 'headsets.job.overdue' : 'headsets.job.queued.message',
      )}
      footer={footer}
      onBack={() => cancelAndLeave(onClose)}>
      <Badge
        icon="time-outline"
        label={`${job.headsetLabel} · ${formatClock(ageSec)}`}
      />
      {!isOverdue && <SymbolCard symbol={job.symbol} />}
    </StatusScreen>
  );
};

export default WaitingView;
