import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';

import PatientFields from './PatientFields';
import {patientSchema} from './patientSchema';
import FormScreen from '../../../components/FormScreen';

/** `onSubmit` receives all fields, and those that differ from `defaultValues`. */
const PatientForm = ({
  title,
  submitLabel,
  defaultValues,
  mutation,
  onSubmit,
}) => {
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(patientSchema),
    defaultValues,
  });
  const {dirtyFields, errors, isDirty} = formState;

  const submitForm = handleSubmit(fields =>
    onSubmit(
      fields,
      Object.fromEntries(
        Object.entries(fields).filter(([name]) => dirtyFields[name]),
      ),
    ),
  );

  return (
    <FormScreen
      title={title}
      submitLabel={submitLabel}
      mutation={mutation}
      error={
        Object.keys(errors).length > 0 ? {code: 'invalid_form'} : mutation.error
      }
      hasChanges={isDirty}
      onSubmit={submitForm}>
      <PatientFields control={control} />
    </FormScreen>
  );
};

export default PatientForm;
