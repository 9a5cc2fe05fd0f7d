import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import CardHeader from '../../../../components/CardHeader';
import PlanItemRow from '../../plan/PlanItemRow';

const PlanCard = ({patient, plan}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const items = plan?.items ?? [];

  return (
    <Card>
      <CardHeader
        title={
          plan
            ? t('plan.versionTitle', {version: plan.version})
            : t('plan.none')
        }>
        {patient.status !== 'archived' && (
          <Button
            variant="text"
            label={t(plan ? 'plan.edit' : 'plan.create')}
            onPress={() =>
              navigation.navigate('PlanEditor', {patientId: patient.id})
            }
          />
        )}
      </CardHeader>
      {items.map(item => (
        <PlanItemRow key={item.id} item={item} />
      ))}
      {items.length === 0 && (
        <AppText color="secondaryText">{t('plan.noneHint')}</AppText>
      )}
    </Card>
  );
};

export default PlanCard;
