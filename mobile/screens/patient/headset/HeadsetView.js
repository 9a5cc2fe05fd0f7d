import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import HeadsetChoiceView from './HeadsetChoiceView';
import JobView from './JobView';
import StatusScreen from './StatusScreen';
import TabletButton from './TabletButton';
import Button from '../../../components/Button';
import {usePendingJobs} from '../../../src/hooks/headsetJobs';
import {useAvailableHeadsets} from '../../../src/hooks/headsets';
import {useFormat} from '../../../src/locales/useFormat';

/** Calls `onJob` with the exercise's pending job, or else with a newly sent one. */
const JobSetupView = props => {
  const {assignment, onJob, onUseTablet, onClose} = props;
  const {t} = useTranslation();
  const {formatError} = useFormat();
  const patientId = assignment.profile.id;
  const {exerciseId} = assignment.planItem;
  const jobsQuery = usePendingJobs({patientId, exerciseId});
  const headsetsQuery = useAvailableHeadsets(patientId);
  const pendingJob = jobsQuery.data?.[0];
  const error = jobsQuery.error ?? headsetsQuery.error;
  const screenProps = {assignment, onBack: onClose};

  useEffect(() => {
    if (pendingJob) {
      onJob(pendingJob);
    }
  }, [pendingJob, onJob]);

  if (jobsQuery.data && headsetsQuery.data && !pendingJob) {
    return headsetsQuery.data.length > 0 ? (
      <HeadsetChoiceView {...props} headsets={headsetsQuery.data} />
    ) : (
      <StatusScreen
        {...screenProps}
        tone="neutral"
        title={t('headsets.none.title')}
        message={t('headsets.none.message')}
        footer={<TabletButton onPress={onUseTablet} />}
      />
    );
  }
  if (error) {
    return (
      <StatusScreen
        {...screenProps}
        tone="information"
        title={t('headsets.unreachable')}
        message={formatError(error)}
        footer={
          <>
            <TabletButton onPress={onUseTablet} />
            <Button
              variant="outline"
              label={t('common.retry')}
              onPress={() =>
                [jobsQuery, headsetsQuery].forEach(query => query.refetch())
              }
            />
          </>
        }
      />
    );
  }
  return (
    <StatusScreen
      {...screenProps}
      isPulsing
      title={t('headsets.searching.title')}
      message={t('headsets.searching.message')}
    />
  );
};

/**
 * Runs `assignment` on a headset, under a patient's or a therapist's account.
 * `onResult` receives {draft, isPainful}. With `initialJob` it resumes that job.
 */
const HeadsetView = ({initialJob = null, ...props}) => {
  const [job, setJob] = useState(initialJob);
  return job ? (
    <JobView {...props} initialJob={job} onRetry={() => setJob(null)} />
  ) : (
    <JobSetupView {...props} onJob={setJob} />
  );
};

export default HeadsetView;
