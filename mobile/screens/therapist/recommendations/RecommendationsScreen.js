import {useTranslation} from 'react-i18next';

import RecommendationList from './RecommendationList';
import QueryScreen from '../../../components/QueryScreen';
import {usePatient} from '../../../src/hooks/patients';
import {usePendingRecommendations} from '../../../src/hooks/recommendations';

const RecommendationsScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {patientId} = route.params;
  return (
    <QueryScreen
      queries={[usePatient(patientId), usePendingRecommendations(patientId)]}
      title={t('recommendations.title')}
      onBack={navigation.goBack}>
      {(patient, recommendations) => (
        <RecommendationList
          patient={patient}
          recommendations={recommendations}
        />
      )}
    </QueryScreen>
  );
};

export default RecommendationsScreen;
