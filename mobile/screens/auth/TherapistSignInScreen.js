import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import EmailField, {emailSchema} from './EmailField';
import WelcomeLayout from './WelcomeLayout';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorBanner from '../../components/ErrorBanner';
import FormField from '../../components/fields/FormField';
import ScreenHeader from '../../components/ScreenHeader';
import {usePasswordSignIn} from '../../src/hooks/auth';

const schema = object({
  email: emailSchema,
  password: string().required('auth.therapist.passwordRequired'),
});

const TherapistSignInScreen = ({navigation}) => {
  const {t} = useTranslation();
  const signIn = usePasswordSignIn();
  const {control, getValues, handleSubmit, setFocus} = useForm({
    resolver: yupResolver(schema),
    defaultValues: {email: '', password: ''},
  });
  const submitForm = handleSubmit(fields => signIn.mutate(fields));

  return (
    <WelcomeLayout
      header={
        <ScreenHeader
          title={t('auth.therapist.title')}
          subtitle={t('auth.therapist.message')}
          onBack={navigation.goBack}
        />
      }>
      <Card>
        <EmailField
          control={control}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          control={control}
          name="password"
          label={t('auth.therapist.password')}
          isPassword
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <ErrorBanner error={signIn.error} />
        <Button
          label={t('auth.therapist.submit')}
          isLoading={signIn.isPending}
          onPress={submitForm}
        />
      </Card>
      <Button
        variant="text"
        label={t('auth.password.title')}
        onPress={() =>
          navigation.navigate('PasswordCode', {email: getValues('email')})
        }
      />
    </WelcomeLayout>
  );
};

export default TherapistSignInScreen;
