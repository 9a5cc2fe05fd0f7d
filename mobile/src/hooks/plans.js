import {useQuery} from '@tanstack/react-query';

import {usePatientMutation} from './usePatientMutation';
import {getActivePlan, publishPlan} from '../api/plans';
import {useApi} from '../context/DeviceContext';
import {getPatientKey} from '../sync/queryKeys';

/** `data` is null for a patient without a plan. */
export const useActivePlan = patientId => {
  const api = useApi();
  return useQuery({
    queryKey: getPatientKey(patientId, 'activePlan'),
    queryFn: () => getActivePlan(api, patientId),
  });
};

export const usePublishPlan = patientId =>
  usePatientMutation(patientId, (api, {baseVersion, items}) =>
    publishPlan(api, {patientId, baseVersion, items}),
  );
