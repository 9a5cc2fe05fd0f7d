import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import PasswordStep from './PasswordStep';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import CodeField, {CODE_LENGTH} from '../../components/fields/CodeField';
import FieldFrame from '../../components/fields/FieldFrame';
import FormField from '../../components/fields/FormField';
import {useSetPassword} from '../../src/hooks/auth';

const MIN_PASSWORD_LENGTH = 10;

const schema = object({
  code: string().length(CODE_LENGTH, 'errors.incomplete_code'),
  password: string().min(MIN_PASSWORD_LENGTH, 'auth.password.tooShort'),
});

const LabelledCodeField = ({error, ...codeProps}) => (
  <FieldFrame label={codeProps.label} error={error}>
    <CodeField {...codeProps} />
  </FieldFrame>
);

/** Returns the field that the server's `error` is about, with its message. */
const findFieldError = error => {
  if (error?.code === 'invalid_code') {
    return {name: 'code', message: 'errors.invalid_code'};
  }
  if (error?.fieldErrors?.password) {
    return {name: 'password', message: 'auth.password.tooCommon'};
  }
  return null;
};

const NewPasswordScreen = ({route}) => {
  const {t} = useTranslation();
  const {email} = route.params;
  const setPassword = useSetPassword();
  const {control, handleSubmit, setError, setFocus} = useForm({
    resolver: yupResolver(schema),
    defaultValues: {code: '', password: ''},
  });

  const showFieldError = error => {
    const fieldError = findFieldError(error);
    if (fieldError) {
      setError(fieldError.name, {message: fieldError.message});
    }
  };
  const submitForm = handleSubmit(fields =>
    setPassword.mutate({...fields, email}, {onError: showFieldError}),
  );

  return (
    <PasswordStep
      stepNumber={2}
      picture="key"
      messageKey="auth.password.codeMessage"
      email={email}>
      <FormField
        control={control}
        name="code"
        as={LabelledCodeField}
        label={t('auth.password.code')}
        onSubmit={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('auth.password.newPassword')}
        hint={t('auth.password.hint')}
        maxLength={256}
        isPassword
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {!findFieldError(setPassword.error) && (
        <ErrorBanner error={setPassword.error} />
      )}
      <Button
        label={t('auth.password.submit')}
        isLoading={setPassword.isPending}
        onPress={submitForm}
      />
    </PasswordStep>
  );
};

export default NewPasswordScreen;
