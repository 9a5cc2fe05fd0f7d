import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import Banner from '../../../components/Banner';
import EqualColumns from '../../../components/EqualColumns';
import QueryContent from '../../../components/QueryContent';
import StaleDataBanner from '../../../components/StaleDataBanner';
import StatTile from '../../../components/StatTile';
import {usePatient} from '../../../src/hooks/patients';
import {useActivePlan} from '../../../src/hooks/plans';
import {useFormat} from '../../../src/locales/useFormat';
import {convertToMinutes} from '../../../src/therapy/sessions';
import PrecautionsBanner from '../PrecautionsBanner';
import InviteCard from './InviteCard';
import PainAlerts from './PainAlerts';
import PlanCard from './PlanCard';

const NO_VALUE = '–';

const OverviewTab = ({patient}) => {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const navigation = useNavigation();
  const {
    adherencePercent,
    recentMeanEffort,
    pendingRecommendationCount: count,
  } = patient;

  return (
    <>
      <StaleDataBanner query={usePatient(patient.id)} />
      <PainAlerts patientId={patient.id} />
      {patient.inviteCode && <InviteCard patient={patient} />}
      {patient.status === 'archived' ? (
        <Banner
          tone="neutral"
          icon="archive"
          message={t('patientDetail.archived')}
        />
      ) : (
        <Banner
          tone="primary"
          icon={count > 0 ? 'bulb' : 'bulb-outline'}
          title={t('patientDetail.recommendations', {count})}
          onPress={() =>
            navigation.navigate('Recommendations', {patientId: patient.id})
          }
        />
      )}
      <EqualColumns>
        <StatTile
          value={adherencePercent === null ? NO_VALUE : `${adherencePercent}%`}
          label={t('patientDetail.stats.adherence')}
        />
        <StatTile
          value={convertToMinutes(patient.recentDurationSec)}
          label={t('patientDetail.stats.minutes')}
        />
        <StatTile
          value={
            recentMeanEffort === null
              ? NO_VALUE
              : formatNumber(recentMeanEffort, 1)
          }
          label={t('patientDetail.stats.effort')}
        />
      </EqualColumns>
      <QueryContent queries={[useActivePlan(patient.id)]} skeletonRowCount={2}>
        {plan => <PlanCard patient={patient} plan={plan} />}
      </QueryContent>
      <PrecautionsBanner patient={patient} />
    </>
  );
};

export default OverviewTab;
