import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';

import {useCatalogue} from './catalogue';
import {useTherapyRecordQuery} from './therapyRecord';
import {useAccount} from '../context/DeviceContext';
import {useServices} from '../context/ServicesContext';
import {createVideoCache} from '../sync/videoCache';

const VIDEOS_KEY = ['videos'];

// Android's video view cannot be mirrored, so the left side has its own files.
const getVideoPath = (exercise, affectedSide) =>
  affectedSide === 'left' ? exercise.leftVideoPath : exercise.videoPath;

const useVideoCache = () => {
  const {files, httpOptions} = useServices();
  const {connection} = useAccount();
  return useMemo(
    () => createVideoCache({files, baseUrl: httpOptions.baseURL, connection}),
    [files, httpOptions, connection],
  );
};

// One query per video, so that a screen joins a running background download.
const buildVideoQuery = (videoCache, videoPath) => ({
  queryKey: [...VIDEOS_KEY, videoPath],
  queryFn: () => videoCache.loadVideo(videoPath),
  // A file's URI changes with each iOS update, so it must not be persisted.
  persister: undefined,
  staleTime: Infinity,
  refetchOnReconnect: true,
});

/**
 * Returns {uri, error} of a video, `retryVideo`, and `discardVideo` for a file
 * that the player cannot decode. With neither `uri` nor `error`, it is loading.
 */
export const useVideo = (exercise, affectedSide) => {
  const videoPath = getVideoPath(exercise, affectedSide);
  const queryClient = useQueryClient();
  const videoCache = useVideoCache();
  const options = buildVideoQuery(videoCache, videoPath);
  const query = useQuery(options);
  const removal = useMutation({
    mutationFn: () => videoCache.removeVideo(videoPath),
    // Downloading again at once would loop if the server's file is the cause.
    onSettled: () =>
      queryClient.invalidateQueries({
        queryKey: options.queryKey,
        refetchType: 'none',
      }),
  });
  const isDiscarded = !removal.isIdle;

  return {
    uri:
      isDiscarded || query.isError || query.isFetching ? undefined : query.data,
    error: isDiscarded ? {code: 'undecodable'} : query.error,
    discardVideo: () => removal.mutate(),
    retryVideo: () => {
      removal.reset();
      queryClient.resetQueries({queryKey: options.queryKey});
    },
  };
};

/** Downloads the active plan's missing videos after each refresh of the record. */
export const usePlanVideoDownloads = () => {
  const queryClient = useQueryClient();
  const videoCache = useVideoCache();
  const catalogue = useCatalogue();
  const {data: record, dataUpdatedAt} = useTherapyRecordQuery();
  const planItems = record.plans.at(-1)?.items;
  const {affectedSide} = record.profile;

  useEffect(() => {
    planItems?.forEach(({exerciseId}) =>
      queryClient.prefetchQuery(
        buildVideoQuery(
          videoCache,
          getVideoPath(catalogue[exerciseId], affectedSide),
        ),
      ),
    );
  }, [
    queryClient,
    videoCache,
    catalogue,
    planItems,
    affectedSide,
    dataUpdatedAt,
  ]);
};

/** Returns the function that frees the disk space of every video. */
export const useRemoveAllVideos = () => {
  const queryClient = useQueryClient();
  const videoCache = useVideoCache();
  return async () => {
    await videoCache.removeAllVideos();
    queryClient.removeQueries({queryKey: VIDEOS_KEY});
  };
};
