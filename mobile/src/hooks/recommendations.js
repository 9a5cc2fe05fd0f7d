import {useQuery} from '@tanstack/react-query';

import {usePatientMutation} from './usePatientMutation';
import {
  acceptRecommendations,
  listPendingRecommendations,
  rejectRecommendation,
  runEngine,
} from '../api/recommendations';
import {useApi} from '../context/DeviceContext';
import {getPatientKey} from '../sync/queryKeys';

export const isPainRecommendation = recommendation =>
  recommendation.ruleId === 'high_pain';

const sortPainFirst = recommendations =>
  [...recommendations].sort(
    (a, b) => isPainRecommendation(b) - isPainRecommendation(a),
  );

export const usePendingRecommendations = patientId => {
  const api = useApi();
  return useQuery({
    queryKey: getPatientKey(patientId, 'recommendations'),
    queryFn: () => listPendingRecommendations(api, patientId),
    select: sortPainFirst,
  });
};

export const useRunEngine = patientId =>
  usePatientMutation(patientId, api => runEngine(api, patientId));

export const useAcceptRecommendations = patientId =>
  usePatientMutation(patientId, acceptRecommendations);

export const useRejectRecommendation = patientId =>
  usePatientMutation(patientId, rejectRecommendation);
