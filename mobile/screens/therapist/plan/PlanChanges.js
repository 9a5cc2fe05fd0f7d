import {useTranslation} from 'react-i18next';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import ItemRow from '../../../components/ItemRow';
import {listPlanChanges} from '../../../src/therapy/planItems';

const ICONS = {added: 'add-circle-outline', removed: 'remove-circle-outline'};

/** One line for each difference between two versions of a plan. */
const PlanChanges = ({baseItems, items, color}) => {
  const {t} = useTranslation();

  const formatValue = (field, value) =>
    field === 'device' ? t(`catalogue.devices.${value}`) : value;

  return listPlanChanges(baseItems, items).map(
    ({kind, exerciseId, field, from, to}) => (
      <ItemRow
        key={`${exerciseId}.${field}`}
        leading={
          <Icon
            name={ICONS[kind] ?? 'create-outline'}
            size={18}
            color={color ?? 'link'}
          />
        }>
        <AppText color={color}>
          {t(`plan.changes.${field ?? kind}`, {
            context: field === 'requiresAssistance' ? String(to) : undefined,
            exercise: t(`catalogue.titles.${exerciseId}`),
            from: formatValue(field, from),
            to: formatValue(field, to),
          })}
        </AppText>
      </ItemRow>
    ),
  );
};

export default PlanChanges;
