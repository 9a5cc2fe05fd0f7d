import {useTranslation} from 'react-i18next';

import Banner from '../../../components/Banner';
import {usePendingJobs, useConsumeResult} from '../../../src/hooks/headsetJobs';
import {buildJobAssignment, isJobOpen} from '../../../src/therapy/headsetJobs';

/**
 * A banner for each job of the patient that is open or unrated, and not among
 * `sessions`. `onResume` receives {assignment, initialJob} for HeadsetView, and
 * `onResult` receives {draft, isPainful}.
 */
const PendingJobBanners = ({profile, sessions = [], onResume, onResult}) => {
  const {t} = useTranslation();
  const {data: jobs = []} = usePendingJobs({patientId: profile.id});
  const consumeResult = useConsumeResult();

  const openJob = job =>
    isJobOpen(job)
      ? onResume({
          assignment: buildJobAssignment(job, profile),
          initialJob: job,
        })
      : onResult(consumeResult(job));

  return jobs
    .filter(job => !sessions.some(session => session.id === job.id))
    .map(job => (
      <Banner
        key={job.id}
        tone={isJobOpen(job) ? 'primary' : 'success'}
        icon="glasses-outline"
        title={t(`headsets.job.${job.state}.title`)}
        message={t(`catalogue.titles.${job.exerciseId}`)}
        onPress={() => openJob(job)}
      />
    ));
};

export default PendingJobBanners;
