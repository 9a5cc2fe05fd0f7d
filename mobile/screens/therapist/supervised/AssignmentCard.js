import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import StepperField from '../../../components/fields/StepperField';
import {useCatalogue} from '../../../src/hooks/catalogue';
import PlanItemRow from '../plan/PlanItemRow';

/** A plan item, with the level to play it at. The plan does not change. */
const AssignmentCard = ({planItem, onStart}) => {
  const {t} = useTranslation();
  const {id, minLevel, maxLevel} = useCatalogue()[planItem.exerciseId];
  const [level, setLevel] = useState(planItem.level);

  return (
    <Card role="group" aria-label={t(`catalogue.titles.${id}`)}>
      <PlanItemRow item={planItem} />
      <StepperField
        label={t('supervised.level')}
        value={level}
        onChange={setLevel}
        min={minLevel}
        max={maxLevel}
      />
      <Button
        icon="play"
        label={t('today.start')}
        onPress={() => onStart(level)}
      />
    </Card>
  );
};

export default AssignmentCard;
