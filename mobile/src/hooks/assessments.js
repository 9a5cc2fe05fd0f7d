import {usePagedQuery} from './usePagedQuery';
import {usePatientMutation} from './usePatientMutation';
import {listAssessments, submitAssessment} from '../api/assessments';
import {getPatientKey} from '../sync/queryKeys';

export const useAssessments = patientId =>
  usePagedQuery({
    queryKey: getPatientKey(patientId, 'assessments'),
    listRows: listAssessments,
    params: {patientId},
  });

export const useSubmitAssessment = patientId =>
  usePatientMutation(patientId, (api, assessment) =>
    submitAssessment(api, {...assessment, patientId}),
  );
