import {keepPreviousData, useQuery} from '@tanstack/react-query';

import {usePagedQuery} from './usePagedQuery';
import {usePatientMutation} from './usePatientMutation';
import * as patientsApi from '../api/patients';
import {useAccount, useApi} from '../context/DeviceContext';
import {getPatientKey, queryKeys} from '../sync/queryKeys';

export const PATIENT_FILTERS = ['all', 'attention', 'mine', 'archived'];

export const usePatients = ({filter, search}) => {
  const {user} = useAccount();
  const filterParams = {
    all: {},
    attention: {needsAttention: true},
    mine: {therapistId: user.id},
    archived: {status: 'archived'},
  };
  return usePagedQuery({
    queryKey: [...queryKeys.patientLists, filter, search],
    listRows: patientsApi.listPatients,
    params: {...filterParams[filter], search},
    placeholderData: keepPreviousData,
    // Storing every typed search would fill the disk.
    ...(search && {persister: undefined}),
  });
};

export const usePatientCounts = () => {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.patientLists, 'counts'],
    queryFn: () => patientsApi.countPatients(api),
  });
};

export const usePatient = patientId => {
  const api = useApi();
  return useQuery({
    queryKey: getPatientKey(patientId),
    queryFn: () => patientsApi.getPatient(api, patientId),
  });
};

/** `patientId` is chosen by the form, so a retry cannot create a second patient. */
export const useCreatePatient = patientId =>
  usePatientMutation(patientId, async (api, {fields, isRetry}) => {
    const patient = await patientsApi.createPatient(api, {
      ...fields,
      id: patientId,
    });
    // The earlier attempt may have been stored, with fields edited since.
    return isRetry
      ? patientsApi.updatePatient(api, patientId, fields)
      : patient;
  });

export const useUpdatePatient = patientId =>
  usePatientMutation(patientId, (api, changes) =>
    patientsApi.updatePatient(api, patientId, changes),
  );

export const useRegenerateInvite = patientId =>
  usePatientMutation(patientId, (api, options) =>
    patientsApi.regenerateInvite(api, patientId, options),
  );

export const useArchivePatient = patientId =>
  usePatientMutation(patientId, api =>
    patientsApi.archivePatient(api, patientId),
  );

export const useRestorePatient = patientId =>
  usePatientMutation(patientId, api =>
    patientsApi.restorePatient(api, patientId),
  );
