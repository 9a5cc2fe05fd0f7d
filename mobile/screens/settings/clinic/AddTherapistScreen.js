import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import Card from '../../../components/Card';
import ChoiceField from '../../../components/fields/ChoiceField';
import FormField from '../../../components/fields/FormField';
import SwitchField from '../../../components/fields/SwitchField';
import FormScreen from '../../../components/FormScreen';
import {useToast} from '../../../src/context/ToastContext';
import {useInviteTherapist} from '../../../src/hooks/therapists';
import {LANGUAGE_OPTIONS} from '../../../src/locales';
import EmailField, {emailSchema} from '../../auth/EmailField';

const schema = object({
  displayName: string().trim().required('clinic.add.nameRequired'),
  email: emailSchema,
});

const AddTherapistScreen = ({navigation}) => {
  const {t, i18n} = useTranslation();
  const showToast = useToast();
  const inviteTherapist = useInviteTherapist();
  const {control, handleSubmit, setFocus, formState} = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      displayName: '',
      email: '',
      language: i18n.language,
      isAdmin: false,
    },
  });

  const reportSuccess = ({email}) => {
    showToast(t('clinic.add.done', {email}));
    navigation.popTo('Team');
  };

  return (
    <FormScreen
      title={t('clinic.add.title')}
      submitLabel={t('clinic.add.submit')}
      mutation={inviteTherapist}
      hasChanges={formState.isDirty}
      onSubmit={handleSubmit(fields =>
        inviteTherapist.mutate(fields, {onSuccess: reportSuccess}),
      )}>
      <Card>
        <FormField
          control={control}
          name="displayName"
          label={t('clinic.add.name')}
          maxLength={120}
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('email')}
        />
        <EmailField
          control={control}
          hint={t('clinic.add.emailHint')}
          autoComplete="off"
        />
        <FormField
          control={control}
          name="language"
          as={ChoiceField}
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
        />
      </Card>
      <Card>
        <FormField
          control={control}
          name="isAdmin"
          as={SwitchField}
          label={t('clinic.team.admin')}
          hint={t('clinic.actions.promote.message')}
        />
      </Card>
    </FormScreen>
  );
};

export default AddTherapistScreen;
