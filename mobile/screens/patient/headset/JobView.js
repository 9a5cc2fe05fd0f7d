import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import RunningView from './RunningView';
import StatusScreen from './StatusScreen';
import TabletButton from './TabletButton';
import WaitingView from './WaitingView';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import {useToast} from '../../../src/context/ToastContext';
import {
  useCancelJob,
  useJob,
  useConsumeResult,
} from '../../../src/hooks/headsetJobs';
import {needsRatings} from '../../../src/therapy/headsetJobs';

/** Shows a job's current state, until it ends in `onResult` or the patient leaves. */
const JobView = ({
  assignment,
  initialJob,
  onResult,
  onRetry,
  onUseTablet,
  onClose,
}) => {
  const {t} = useTranslation();
  const showToast = useToast();
  const {data: job, isError} = useJob(initialJob);
  const consumeResult = useConsumeResult();
  // Owned here, because a live event can replace the view that cancels before its response arrives.
  const cancelJob = useCancelJob();
  const isDone = job.state === 'done';

  const handleResult = useEffectEvent(() => {
    const result = consumeResult(job);
    if (needsRatings(job)) {
      onResult(result);
    } else {
      showToast(t('player.notSaved'));
      onClose();
    }
  });
  useEffect(() => {
    if (isDone) {
      handleResult();
    }
  }, [isDone]);

  const banner = isError && (
    <Banner icon="cloud-offline-outline" message={t('headsets.job.offline')} />
  );
  const viewProps = {assignment, job, banner, cancelJob, onClose};

  if (job.state === 'queued') {
    return <WaitingView {...viewProps} onUseTablet={onUseTablet} />;
  }
  if (job.state === 'running' || isDone) {
    return <RunningView {...viewProps} />;
  }
  const reason = job.failureCode ?? 'cancelled';
  return (
    <StatusScreen
      assignment={assignment}
      tone="warning"
      title={t(`headsets.failures.${reason}.title`)}
      message={t(`headsets.failures.${reason}.message`)}
      onBack={onClose}
      footer={
        <>
          <TabletButton onPress={onUseTablet} />
          <Button
            variant="outline"
            label={t('common.retry')}
            onPress={onRetry}
          />
        </>
      }
    />
  );
};

export default JobView;
