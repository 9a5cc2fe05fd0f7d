import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {usePagedQuery} from './usePagedQuery';
import * as headsetsApi from '../api/headsets';
import {useApi} from '../context/DeviceContext';
import {useServices} from '../context/ServicesContext';
import {UNCACHED_QUERY_OPTIONS} from '../sync/queryCache';
import {queryKeys} from '../sync/queryKeys';

const LIST_POLL_INTERVAL_MS = 15000;
const PAIRING_POLL_INTERVAL_MS = 2000;

/** Returns the address that a headset's browser opens. */
export const useHeadsetClientUrl = () =>
  `${useServices().httpOptions.baseURL}/headset`;

export const useHeadsets = ({isPolling}) =>
  usePagedQuery({
    queryKey: [...queryKeys.headsets, 'list'],
    listRows: headsetsApi.listHeadsets,
    // A headset that is switched off causes no live event.
    refetchInterval: isPolling && LIST_POLL_INTERVAL_MS,
  });

/** Queries the headsets that `patientId` may use, with their own first. */
export const useAvailableHeadsets = patientId => {
  const api = useApi();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: [...queryKeys.headsets, 'available', patientId],
    queryFn: () => headsetsApi.listHeadsets(api, {availableTo: patientId}),
    select: ({results}) => [
      ...results.filter(headset => headset.lentToId),
      ...results.filter(headset => !headset.lentToId),
    ],
    refetchInterval: LIST_POLL_INTERVAL_MS,
  });
};

/** Follows `headset` for as long as its pairing code is valid. */
export const usePairingHeadset = headset => {
  const api = useApi();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: [...queryKeys.headsets, 'pairing', headset.id],
    queryFn: () => headsetsApi.getHeadset(api, headset.id),
    initialData: headset,
    refetchInterval: ({state}) =>
      state.data.pairingCode !== null && PAIRING_POLL_INTERVAL_MS,
  });
};

const useHeadsetMutation = sendRequest => {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshHeadsets = () =>
    queryClient.invalidateQueries({queryKey: queryKeys.headsets});
  return useMutation({
    mutationFn: variables => sendRequest(api, variables),
    onSuccess: refreshHeadsets,
    onError: error => error.status === 409 && refreshHeadsets(),
  });
};

export const useCreateHeadset = () =>
  useHeadsetMutation(headsetsApi.createHeadset);

export const useRenameHeadset = () =>
  useHeadsetMutation(headsetsApi.renameHeadset);

export const useRenewPairingCode = () =>
  useHeadsetMutation(headsetsApi.renewPairingCode);

export const useLendHeadset = () => useHeadsetMutation(headsetsApi.lendHeadset);

export const useReturnHeadset = () =>
  useHeadsetMutation(headsetsApi.returnHeadset);

export const useRevokeHeadset = () =>
  useHeadsetMutation(headsetsApi.revokeHeadset);
