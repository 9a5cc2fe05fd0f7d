import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import TextField from './TextField';

/** Binds the field component `as` to a react-hook-form value. Schema messages are locale keys. */
const FormField = ({as: Field = TextField, control, name, ...fieldProps}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  return (
    <Field
      // Submitting focuses the first invalid text field, which scrolls it into view.
      {...(Field === TextField && {ref: field.ref})}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error && t(fieldState.error.message)}
      {...fieldProps}
    />
  );
};

export default FormField;
