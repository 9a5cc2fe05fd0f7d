import {useTranslation} from 'react-i18next';

import DeletionRequest from './DeletionRequest';
import InviteCard from './InviteCard';
import LatestTrend from './LatestTrend';
import PainAlerts from './PainAlerts';
import PendingRecommendations from './PendingRecommendations';
import PlanCard from './PlanCard';
import ProfileCard from './ProfileCard';
import WeekStats from './WeekStats';
import Banner from '../../../../components/Banner';
import {Column} from '../../../../components/layout';
import QueryContent from '../../../../components/QueryContent';
import StaleDataBanner from '../../../../components/StaleDataBanner';
import {usePatient} from '../../../../src/hooks/patients';
import {useActivePlan} from '../../../../src/hooks/plans';
import PrecautionsBanner from '../../PrecautionsBanner';
import Grid from '../Grid';

/** What awaits a decision comes first, or in the first of two columns. */
const OverviewTab = ({patient, columnCount, actions}) => {
  const {t} = useTranslation();
  const planQuery = useActivePlan(patient.id);
  const hasTwoColumns = columnCount === 2;
  // The profile goes into the shorter column.
  const isProfileInFirstColumn =
    hasTwoColumns &&
    patient.pendingRecommendationCount === 0 &&
    !patient.inviteCode;
  const profileCard = <ProfileCard patient={patient} />;

  return (
    <>
      <StaleDataBanner query={usePatient(patient.id)} />
      <Grid columnCount={columnCount}>
        <Column>
          {patient.openPainAlertCount > 0 && (
            <PainAlerts patientId={patient.id} />
          )}
          {patient.deletionDueAt && <DeletionRequest patient={patient} />}
          {actions}
          {patient.inviteCode && <InviteCard patient={patient} />}
          <PrecautionsBanner patient={patient} />
          {patient.status === 'archived' ? (
            <Banner
              tone="neutral"
              icon="archive"
              message={t('patientDetail.archived')}
            />
          ) : (
            <PendingRecommendations
              patient={patient}
              hasCards={hasTwoColumns}
            />
          )}
          {isProfileInFirstColumn && profileCard}
        </Column>
        <Column>
          <WeekStats patient={patient} />
          <QueryContent queries={[planQuery]} skeletonRowCount={2}>
            {plan => <PlanCard patient={patient} plan={plan} />}
          </QueryContent>
          {patient.lastSessionAt && <LatestTrend patientId={patient.id} />}
          {!isProfileInFirstColumn && profileCard}
        </Column>
      </Grid>
    </>
  );
};

export default OverviewTab;
