import {array, number, object, string} from 'yup';

import {getLocalDate} from '../../../src/schedule/dates';

const MIN_BIRTH_YEAR = 1900;
const BIRTH_YEAR_ERROR = 'patients.form.errors.birthYear';

/** Text lengths are limited by each field's `maxLength`. */
export const patientSchema = object({
  displayName: string().trim().required('patients.form.errors.displayName'),
  birthYear: number()
    .typeError(BIRTH_YEAR_ERROR)
    .integer(BIRTH_YEAR_ERROR)
    .min(MIN_BIRTH_YEAR, BIRTH_YEAR_ERROR)
    .test(
      'not-future',
      BIRTH_YEAR_ERROR,
      year => year <= new Date().getFullYear(),
    ),
  strokeDate: string()
    .required('patients.form.errors.strokeDate')
    .test(
      'in-lifetime',
      'patients.form.errors.strokeDateRange',
      (date, {parent}) =>
        !date ||
        (date <= getLocalDate() &&
          Number(date.slice(0, 4)) >= (parent.birthYear || 0)),
    ),
  affectedSide: string().required('patients.form.errors.affectedSide'),
  disciplines: array().min(1, 'patients.form.errors.disciplines'),
});

export const EMPTY_PATIENT = {
  displayName: '',
  birthYear: '',
  medicalRecordNumber: '',
  language: 'en',
  strokeDate: '',
  affectedSide: '',
  disciplines: [],
  goal: '',
  precautions: '',
  neglectSide: null,
  aphasiaSupport: false,
};

export const getFormValues = patient => ({
  ...Object.fromEntries(
    Object.keys(EMPTY_PATIENT).map(name => [name, patient[name]]),
  ),
  birthYear: String(patient.birthYear),
});
