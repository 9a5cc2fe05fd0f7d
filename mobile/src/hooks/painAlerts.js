import {usePagedQuery} from './usePagedQuery';
import {usePatientMutation} from './usePatientMutation';
import {acknowledgePainAlert, listPainAlerts} from '../api/painAlerts';
import {getPatientKey} from '../sync/queryKeys';

export const useOpenPainAlerts = patientId =>
  usePagedQuery({
    queryKey: getPatientKey(patientId, 'openPainAlerts'),
    listRows: listPainAlerts,
    params: {patientId, isOpen: true},
  });

export const useAcknowledgePainAlert = patientId =>
  usePatientMutation(patientId, acknowledgePainAlert);
