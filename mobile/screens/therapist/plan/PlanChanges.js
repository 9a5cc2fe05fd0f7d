import {useTranslation} from 'react-i18next';

import AppText from '../../../components/AppText';
import {listPlanChanges} from '../../../src/therapy/planItems';

/** One line for each difference between two versions of a plan. */
const PlanChanges = ({baseItems, items, color}) => {
  const {t} = useTranslation();

  const formatValue = (field, value) =>
    field === 'device' ? t(`catalogue.devices.${value}`) : value;

  return listPlanChanges(baseItems, items).map(
    ({kind, exerciseId, field, from, to}) => (
      <AppText key={`${exerciseId}.${field}`} color={color}>
        {t(`plan.changes.${field ?? kind}`, {
          context: field === 'requiresAssistance' ? String(to) : undefined,
          exercise: t(`catalogue.titles.${exerciseId}`),
          from: formatValue(field, from),
          to: formatValue(field, to),
        })}
      </AppText>
    ),
  );
};

export default PlanChanges;
