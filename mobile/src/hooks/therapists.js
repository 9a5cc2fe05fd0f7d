import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {listAllRows} from '../api/paging';
import * as therapistsApi from '../api/therapists';
import {useApi} from '../context/DeviceContext';
import {queryKeys} from '../sync/queryKeys';

/** `data` is every therapist of the clinic: active ones first, then by name. */
export const useTherapists = () => {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.therapists,
    queryFn: () => listAllRows(api, therapistsApi.listTherapists),
  });
};

/** A permanent error refreshes the list too: it means that the cache is stale. */
const useTherapistMutation = sendRequest => {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshTherapists = () =>
    queryClient.invalidateQueries({queryKey: queryKeys.therapists});

  return useMutation({
    mutationFn: variables => sendRequest(api, variables),
    onSuccess: refreshTherapists,
    onError: error => error.isPermanent && refreshTherapists(),
  });
};

export const useInviteTherapist = () =>
  useTherapistMutation(therapistsApi.inviteTherapist);

export const useResendSetupCode = therapistId =>
  useTherapistMutation(api => therapistsApi.resendSetupCode(api, therapistId));

export const useUpdateTherapist = therapistId =>
  useTherapistMutation((api, changes) =>
    therapistsApi.updateTherapist(api, therapistId, changes),
  );

export const useDeactivateTherapist = therapistId =>
  useTherapistMutation((api, options) =>
    therapistsApi.deactivateTherapist(api, therapistId, options),
  );

export const useReactivateTherapist = therapistId =>
  useTherapistMutation(api =>
    therapistsApi.reactivateTherapist(api, therapistId),
  );
