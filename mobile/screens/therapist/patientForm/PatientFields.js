import {useTranslation} from 'react-i18next';

import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import EqualColumns from '../../../components/EqualColumns';
import ChoiceField from '../../../components/fields/ChoiceField';
import DateField from '../../../components/fields/DateField';
import FormField from '../../../components/fields/FormField';
import MultipleChoiceField from '../../../components/fields/MultipleChoiceField';
import PickerField from '../../../components/fields/PickerField';
import SwitchField from '../../../components/fields/SwitchField';
import {LANGUAGE_OPTIONS} from '../../../src/locales';
import {DISCIPLINES} from '../../../src/therapy/domains';

const PatientFields = ({control}) => {
  const {t} = useTranslation();
  const bindField = name => ({
    control,
    name,
    label: t(`patients.form.${name}`),
  });
  const buildOptions = (keyPrefix, values) =>
    values.map(value => ({value, label: t(`${keyPrefix}.${value ?? 'none'}`)}));

  return (
    <>
      <Card>
        <FormField
          {...bindField('displayName')}
          maxLength={120}
          autoCapitalize="words"
          autoComplete="off"
        />
        <EqualColumns gap={12}>
          <FormField
            {...bindField('birthYear')}
            maxLength={4}
            inputMode="numeric"
          />
          <FormField
            {...bindField('medicalRecordNumber')}
            maxLength={40}
            placeholder={t('common.optional')}
            autoCorrect={false}
          />
        </EqualColumns>
        <FormField
          {...bindField('language')}
          as={PickerField}
          options={LANGUAGE_OPTIONS}
        />
      </Card>
      <Card>
        <CardHeader title={t('patients.form.therapySection')} />
        <FormField
          {...bindField('strokeDate')}
          as={DateField}
          maximumDate={new Date()}
        />
        <FormField
          {...bindField('affectedSide')}
          as={ChoiceField}
          options={buildOptions('patients.sides', ['left', 'right', 'both'])}
        />
        <FormField
          {...bindField('disciplines')}
          as={MultipleChoiceField}
          options={buildOptions('catalogue.disciplines', DISCIPLINES)}
        />
        <FormField
          {...bindField('goal')}
          hint={t('patients.form.goalHint')}
          maxLength={500}
          multiline
        />
      </Card>
      <Card>
        <CardHeader title={t('patients.form.supportSection')} />
        <FormField
          {...bindField('neglectSide')}
          as={ChoiceField}
          hint={t('patients.form.neglectHint')}
          options={buildOptions('patients.sides', [null, 'left', 'right'])}
        />
        <FormField
          {...bindField('aphasiaSupport')}
          as={SwitchField}
          hint={t('patients.form.aphasiaHint')}
        />
        <FormField
          {...bindField('precautions')}
          hint={t('patients.form.precautionsHint')}
          maxLength={500}
          multiline
        />
      </Card>
    </>
  );
};

export default PatientFields;
