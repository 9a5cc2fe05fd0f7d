import {useMutation, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useSync} from '../context/SyncContext';
import {UNCACHED_QUERY_OPTIONS} from '../sync/queryCache';

/** Reads an unsent form from the device. `data` is null when there is none. */
export const useStoredDraft = draftName => {
  const {draftStore} = useSync();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: ['draft', draftName],
    queryFn: async () => (await draftStore.readValue(draftName)) ?? null,
    staleTime: 'static',
  });
};

/** Stores the values of the react-hook-form `form` on each change. */
export const useDraftAutosave = (draftName, form) => {
  const {draftStore} = useSync();
  // The scope runs the writes one after another, so the last change wins.
  const {mutate, isError} = useMutation({
    scope: {id: draftName},
    mutationFn: values =>
      values
        ? draftStore.writeValue(draftName, values)
        : draftStore.removeValues([draftName]),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback: ({values}) => mutate(values),
      }),
    [form, mutate],
  );

  return {
    hasSaveFailed: isError,
    removeDraft: onSettled => mutate(null, {onSettled}),
  };
};
