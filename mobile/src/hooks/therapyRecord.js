import {useQuery} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';

import {useLocalDate} from './useLocalDate';
import {getTherapyRecord} from '../api/me';
import {useApi} from '../context/DeviceContext';
import {useQueuedUploads} from '../context/SyncContext';
import {
  computeWeeklyGain,
  listScoreSeries,
  listWeeks,
} from '../schedule/progress';
import {computeStreak} from '../schedule/streak';
import {buildToday} from '../schedule/today';
import {queryKeys} from '../sync/queryKeys';
import {addEntriesToRecord} from '../sync/therapyRecord';

const PROGRESS_WEEK_COUNT = 4;

/** Queries the signed-in patient's record, with their queued uploads merged in. */
export const useTherapyRecordQuery = () => {
  const api = useApi();
  const entries = useQueuedUploads();
  const addQueuedUploads = useCallback(
    record => addEntriesToRecord(record, entries),
    [entries],
  );
  return useQuery({
    queryKey: queryKeys.therapyRecord,
    queryFn: () => getTherapyRecord(api),
    select: addQueuedUploads,
    refetchOnMount: false,
  });
};

/** Returns the record. The patient navigator has loaded it. */
export const useTherapyRecord = () => useTherapyRecordQuery().data;

export const useToday = () => {
  const record = useTherapyRecord();
  const localDate = useLocalDate();
  return useMemo(() => buildToday(record, localDate), [record, localDate]);
};

export const useProgress = () => {
  const record = useTherapyRecord();
  const localDate = useLocalDate();
  return useMemo(() => {
    const weeks = listWeeks(record.sessions, localDate, PROGRESS_WEEK_COUNT);
    return {
      weeks,
      gainMinutes: computeWeeklyGain(weeks, localDate),
      streakDayCount: computeStreak(record, localDate),
      scoreSeries: listScoreSeries(record.sessions),
    };
  }, [record, localDate]);
};
