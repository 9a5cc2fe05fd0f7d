import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import ConfirmDialog from '../../../components/ConfirmDialog';
import FormField from '../../../components/fields/FormField';

const MAX_LABEL_LENGTH = 60;

const schema = object({
  label: string().trim().required('headsets.labelField.required'),
});

/** A ConfirmDialog that asks for a headset's label, which `onSubmit` receives. */
const LabelDialog = ({initialLabel = '', onSubmit, ...dialogProps}) => {
  const {t} = useTranslation();
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(schema),
    defaultValues: {label: initialLabel},
  });

  return (
    <ConfirmDialog
      {...dialogProps}
      isDismissable={!formState.isDirty}
      onConfirm={handleSubmit(({label}) => onSubmit(label))}>
      <FormField
        control={control}
        name="label"
        label={t('headsets.labelField.label')}
        hint={t('headsets.labelField.hint')}
        maxLength={MAX_LABEL_LENGTH}
        autoFocus
      />
    </ConfirmDialog>
  );
};

export default LabelDialog;
