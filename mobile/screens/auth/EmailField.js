import {useTranslation} from 'react-i18next';
import {string} from 'yup';

import FormField from '../../components/fields/FormField';

export const emailSchema = string()
  .trim()
  .required('auth.email.required')
  .email('auth.email.invalid')
  // yup accepts a domain without a dot, and the server does not.
  .matches(/\.[^@.]{2,}$/, {
    message: 'auth.email.invalid',
    excludeEmptyString: true,
  });

/** The `email` field of a form. */
const EmailField = fieldProps => {
  const {t} = useTranslation();
  return (
    <FormField
      name="email"
      label={t('auth.email.label')}
      maxLength={254}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...fieldProps}
    />
  );
};

export default EmailField;
