import {useTranslation} from 'react-i18next';

import Badge from '../../../components/Badge';
import ExerciseTile from '../../../components/ExerciseTile';
import ListRow from '../../../components/ListRow';
import {useCatalogue} from '../../../src/hooks/catalogue';
import {useTheme} from '../../../src/theme';

const PlanItemRow = ({item: {exerciseId, sessionsPerWeek, minutes, level}}) => {
  const {t} = useTranslation();
  const {isCramped} = useTheme();
  const doseText = t('plan.dose', {sessionsPerWeek, minutes});
  const levelText = t('common.level', {level});

  return (
    <ListRow
      leading={<ExerciseTile exercise={useCatalogue()[exerciseId]} />}
      title={t(`catalogue.titles.${exerciseId}`)}
      subtitle={isCramped ? `${doseText}\n${levelText}` : doseText}
      trailing={!isCramped && <Badge label={levelText} />}
    />
  );
};

export default PlanItemRow;
