import {useTranslation} from 'react-i18next';

import PlanChanges from './PlanChanges';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';

/** What a colleague published since the draft was started. */
const ConflictCard = ({baseItems, activePlan}) => {
  const {t} = useTranslation();
  const {createdByName: name, version, items} = activePlan;
  return (
    <Banner
      role="alert"
      icon="people"
      title={t('plan.conflict.title', {name, version})}>
      <PlanChanges baseItems={baseItems} items={items} color="information" />
      <AppText variant="caption" color="information">
        {t('plan.conflict.message')}
      </AppText>
    </Banner>
  );
};

export default ConflictCard;
