import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import FormField from '../../../components/fields/FormField';
import FormScreen from '../../../components/FormScreen';
import {useAccount} from '../../../src/context/DeviceContext';
import {useToast} from '../../../src/context/ToastContext';
import {useUpdateClinic} from '../../../src/hooks/clinic';

// At least two digits, with an optional leading plus and the usual separators.
const PHONE_NUMBER_PATTERN = /^\+?[ (]*([0-9][ ()./-]*){2,}$/;

const numberSchema = string().trim().matches(PHONE_NUMBER_PATTERN, {
  message: 'clinic.numbers.invalid',
  excludeEmptyString: true,
});
const schema = object({
  phoneNumber: numberSchema,
  emergencyNumber: numberSchema.required('clinic.numbers.emergencyRequired'),
});

const ClinicNumbersScreen = ({navigation}) => {
  const {t} = useTranslation();
  const showToast = useToast();
  const {phoneNumber, emergencyNumber} = useAccount().user.clinic;
  const updateClinic = useUpdateClinic();
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(schema),
    defaultValues: {phoneNumber, emergencyNumber},
  });

  const reportSuccess = () => {
    showToast(t('clinic.numbers.done'));
    navigation.popToTop();
  };

  return (
    <FormScreen
      title={t('clinic.numbers.title')}
      submitLabel={t('common.save')}
      mutation={updateClinic}
      hasChanges={formState.isDirty}
      onSubmit={handleSubmit(fields =>
        updateClinic.mutate(fields, {onSuccess: reportSuccess}),
      )}>
      <Banner icon="information-circle" message={t('clinic.numbers.purpose')} />
      <Card>
        {['phoneNumber', 'emergencyNumber'].map(name => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`clinic.numbers.${name}.label`)}
            hint={t(`clinic.numbers.${name}.hint`)}
            maxLength={30}
            inputMode="tel"
            autoComplete="off"
          />
        ))}
      </Card>
    </FormScreen>
  );
};

export default ClinicNumbersScreen;
