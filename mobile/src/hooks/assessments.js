import {useQuery} from '@tanstack/react-query';

import {usePatientMutation} from './usePatientMutation';
import {listAssessments, submitAssessment} from '../api/assessments';
import {listAllRows} from '../api/paging';
import {useApi} from '../context/DeviceContext';
import {getPatientKey} from '../sync/queryKeys';

/** `data` is every assessment of the patient, newest first. */
export const useAssessments = patientId => {
  const api = useApi();
  return useQuery({
    queryKey: getPatientKey(patientId, 'assessments'),
    queryFn: () => listAllRows(api, listAssessments, {patientId}),
  });
};

export const useSubmitAssessment = patientId =>
  usePatientMutation(patientId, (api, assessment) =>
    submitAssessment(api, {...assessment, patientId}),
  );
