import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import AppText from '../../../../components/AppText';
import Banner from '../../../../components/Banner';
import {usePendingRecommendations} from '../../../../src/hooks/recommendations';
import RecommendationCard from '../../recommendations/RecommendationCard';

const RecommendationCards = ({patientId}) => {
  const {t} = useTranslation();
  const {data: recommendations = []} = usePendingRecommendations(patientId);
  return (
    <>
      {recommendations.map(recommendation => (
        <RecommendationCard
          key={recommendation.id}
          recommendation={recommendation}
        />
      ))}
      {recommendations.length > 1 && (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('recommendations.expiryHint')}
        </AppText>
      )}
    </>
  );
};

/** A link to the recommendations, followed by each of them if `hasCards`. */
const PendingRecommendations = ({patient, hasCards}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: patientId, pendingRecommendationCount: count} = patient;

  return (
    <>
      <Banner
        tone="primary"
        icon={count > 0 ? 'bulb' : 'bulb-outline'}
        title={t('patientDetail.recommendations', {count})}
        onPress={() => navigation.navigate('Recommendations', {patientId})}
      />
      {hasCards && <RecommendationCards patientId={patientId} />}
    </>
  );
};

export default PendingRecommendations;
