import {useMutation, useQueryClient} from '@tanstack/react-query';

import {useApi} from '../context/DeviceContext';
import {invalidatePatient} from '../sync/queryKeys';

/**
 * Returns a mutation that calls `sendRequest(api, variables)` and then
 * refreshes the patient. A conflict refreshes too: it means the cache is stale.
 */
export const usePatientMutation = (patientId, sendRequest) => {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshPatient = () => invalidatePatient(queryClient, patientId);

  return useMutation({
    mutationFn: variables => sendRequest(api, variables),
    onSuccess: refreshPatient,
    onError: error => error.status === 409 && refreshPatient(),
  });
};
