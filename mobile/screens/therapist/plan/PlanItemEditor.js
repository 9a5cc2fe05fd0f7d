import {useTranslation} from 'react-i18next';

import Card from '../../../components/Card';
import ExerciseTile from '../../../components/ExerciseTile';
import StepperField from '../../../components/fields/StepperField';
import SwitchField from '../../../components/fields/SwitchField';
import TextField from '../../../components/fields/TextField';
import IconButton from '../../../components/IconButton';
import {Column} from '../../../components/layout';
import ListRow from '../../../components/ListRow';
import SegmentedControl from '../../../components/SegmentedControl';
import {useCatalogue} from '../../../src/hooks/catalogue';
import {useFormat} from '../../../src/locales/useFormat';
import {
  WEEKDAY_INDEXES,
  countWeekdaySessions,
} from '../../../src/schedule/dueItems';
import {
  MINUTES_RANGE,
  SESSIONS_PER_WEEK_RANGE,
} from '../../../src/therapy/planItems';

const DEVICES = ['tablet', 'headset', 'either'];

const PlanItemEditor = ({item, onChange, onRemove}) => {
  const {t} = useTranslation();
  const {formatShortWeekday} = useFormat();
  const exercise = useCatalogue()[item.exerciseId];
  const title = t(`catalogue.titles.${exercise.id}`);
  const weekdays = WEEKDAY_INDEXES.filter(
    index => countWeekdaySessions(item.sessionsPerWeek, index) > 0,
  );

  const bindField = name => ({
    label: t(`plan.fields.${name}`),
    value: item[name],
    onChange: value => onChange({[name]: value}),
  });

  return (
    <Card isSelected role="group" aria-label={title}>
      <ListRow
        leading={<ExerciseTile exercise={exercise} />}
        title={title}
        titleVariant="heading"
        subtitle={
          weekdays.length === WEEKDAY_INDEXES.length
            ? t('plan.everyDay')
            : weekdays.map(formatShortWeekday).join(', ')
        }
        trailing={
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t('plan.remove', {exercise: title})}
            onPress={onRemove}
          />
        }
      />
      <Column gap={8}>
        <StepperField
          {...bindField('sessionsPerWeek')}
          {...SESSIONS_PER_WEEK_RANGE}
        />
        <StepperField {...bindField('minutes')} {...MINUTES_RANGE} step={5} />
        <StepperField
          {...bindField('level')}
          min={exercise.minLevel}
          max={exercise.maxLevel}
        />
      </Column>
      {exercise.devices.includes('headset') && (
        <SegmentedControl
          {...bindField('device')}
          options={DEVICES.map(value => ({
            value,
            label: t(`catalogue.devices.${value}`),
          }))}
        />
      )}
      <SwitchField {...bindField('requiresAssistance')} />
      <TextField
        {...bindField('patientInstructions')}
        hint={t('plan.instructionsHint')}
        maxLength={300}
      />
    </Card>
  );
};

export default PlanItemEditor;
