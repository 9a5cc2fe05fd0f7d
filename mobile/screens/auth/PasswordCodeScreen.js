import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import EmailField, {emailSchema} from './EmailField';
import PasswordStep from './PasswordStep';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import {useRequestPasswordCode} from '../../src/hooks/auth';

const schema = object({email: emailSchema});

const PasswordCodeScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const requestCode = useRequestPasswordCode();
  const {control, handleSubmit} = useForm({
    resolver: yupResolver(schema),
    defaultValues: {email: route.params.email},
  });

  const openNextStep = ({email}) => navigation.navigate('NewPassword', {email});
  const submitForm = handleSubmit(fields =>
    requestCode.mutate(fields, {onSuccess: () => openNextStep(fields)}),
  );

  return (
    <PasswordStep
      stepNumber={1}
      picture="locked"
      messageKey="auth.password.requestMessage">
      <EmailField
        control={control}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={requestCode.error} />
      <Button
        label={t('auth.password.sendCode')}
        isLoading={requestCode.isPending}
        onPress={submitForm}
      />
      <Button
        variant="tonal"
        label={t('auth.password.hasCode')}
        onPress={handleSubmit(openNextStep)}
      />
    </PasswordStep>
  );
};

export default PasswordCodeScreen;
