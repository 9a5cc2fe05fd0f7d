import {useQuery} from '@tanstack/react-query';

import {listAllRows} from '../api/paging';
import {listPainAlerts} from '../api/painAlerts';
import {listPlans} from '../api/plans';
import {useApi} from '../context/DeviceContext';
import {getPatientKey} from '../sync/queryKeys';
import {
  listHistoryEvents,
  listPlannedExerciseIds,
} from '../therapy/patientHistory';

const useHistoryQuery = (patientId, select) => {
  const api = useApi();
  return useQuery({
    queryKey: getPatientKey(patientId, 'history'),
    queryFn: async () => {
      const [plans, acknowledgedAlerts] = await Promise.all([
        listAllRows(api, listPlans, {patientId}),
        listAllRows(api, listPainAlerts, {patientId, isOpen: false}),
      ]);
      return {plans, acknowledgedAlerts};
    },
    select,
  });
};

export const usePatientHistory = patientId =>
  useHistoryQuery(patientId, listHistoryEvents);

export const usePlannedExerciseIds = patientId =>
  useHistoryQuery(patientId, listPlannedExerciseIds);
