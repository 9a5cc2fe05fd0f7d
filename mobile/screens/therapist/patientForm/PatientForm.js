import {yupResolver} from '@hookform/resolvers/yup';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';

import Button from '../../../components/Button';
import ErrorBanner from '../../../components/ErrorBanner';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import DiscardGuard from '../DiscardGuard';
import PatientFields from './PatientFields';
import {patientSchema} from './patientSchema';

/** `onSubmit` receives all fields, and those that differ from `defaultValues`. */
const PatientForm = ({
  title,
  submitLabel,
  defaultValues,
  mutation,
  onSubmit,
}) => {
  const navigation = useNavigation();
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

  const footer = (
    <>
      <ErrorBanner
        error={
          Object.keys(errors).length > 0
            ? {code: 'invalid_form'}
            : mutation.error
        }
      />
      <Button
        label={submitLabel}
        isLoading={mutation.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={footer}>
      <PatientFields control={control} />
      <DiscardGuard hasChanges={isDirty} />
    </Screen>
  );
};

export default PatientForm;
