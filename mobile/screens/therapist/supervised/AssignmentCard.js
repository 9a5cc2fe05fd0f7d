import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';

import Card from '../../../components/Card';
import ExerciseTile from '../../../components/ExerciseTile';
import StepperField from '../../../components/fields/StepperField';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Touchable from '../../../components/Touchable';
import {useCatalogue} from '../../../src/hooks/catalogue';

/** A plan item to choose. The selected one offers the level to play at; the plan does not change. */
const AssignmentCard = ({
  planItem,
  level,
  isSelected,
  isDone,
  onSelect,
  onLevelChange,
}) => {
  const {t} = useTranslation();
  const exercise = useCatalogue()[planItem.exerciseId];
  const details = [
    isDone ? t('common.done') : t('common.minutes', {count: planItem.minutes}),
    t('common.level', {level: planItem.level}),
  ];

  return (
    <Card isSelected={isSelected}>
      <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
        <ListRow
          leading={<ExerciseTile exercise={exercise} size={52} />}
          title={t(`catalogue.titles.${exercise.id}`)}
          titleVariant="heading"
          subtitle={details.join(' · ')}
          subtitleColor={isDone ? 'success' : 'secondaryText'}
          trailing={
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size={26}
              color={isSelected ? 'link' : 'outline'}
            />
          }
        />
      </Touchable>
      {isSelected && (
        <>
          <Divider />
          <StepperField
            label={t('supervised.level')}
            value={level}
            onChange={onLevelChange}
            min={exercise.minLevel}
            max={exercise.maxLevel}
          />
        </>
      )}
    </Card>
  );
};

export default AssignmentCard;
