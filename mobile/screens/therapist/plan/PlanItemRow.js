import {useTranslation} from 'react-i18next';

import Badge from '../../../components/Badge';
import ExerciseTile from '../../../components/ExerciseTile';
import ListRow from '../../../components/ListRow';
import {useCatalogue} from '../../../src/hooks/catalogue';

const PlanItemRow = ({item: {exerciseId, sessionsPerWeek, minutes, level}}) => {
  const {t} = useTranslation();
  return (
    <ListRow
      leading={<ExerciseTile exercise={useCatalogue()[exerciseId]} />}
      title={t(`catalogue.titles.${exerciseId}`)}
      subtitle={t('plan.dose', {sessionsPerWeek, minutes})}
      trailing={<Badge label={t('common.level', {level})} />}
    />
  );
};

export default PlanItemRow;
