import {useMutation, useQueryClient} from '@tanstack/react-query';

import {requestDeletion, withdrawDeletionRequest} from '../api/deletionRequest';
import {useApi} from '../context/DeviceContext';
import {queryKeys} from '../sync/queryKeys';

const useProfileMutation = sendRequest => {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.therapyRecord;
  return useMutation({
    mutationFn: () => sendRequest(api),
    onSuccess: profile => {
      queryClient.setQueryData(queryKey, record => ({...record, profile}));
      // Only a fetched record is persisted.
      queryClient.invalidateQueries({queryKey});
    },
  });
};

export const useRequestDeletion = () => useProfileMutation(requestDeletion);

export const useWithdrawDeletionRequest = () =>
  useProfileMutation(withdrawDeletionRequest);
