import {useTranslation} from 'react-i18next';

import ExerciseCard from './ExerciseCard';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import {useTherapyRecord} from '../../src/hooks/therapyRecord';
import {listExtraPracticeItems} from '../../src/schedule/today';

const ExtraPracticeScreen = ({navigation}) => {
  const {t} = useTranslation();
  const planItems = listExtraPracticeItems(useTherapyRecord());

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('today.extra.title')}
          subtitle={t('today.extra.message')}
          onBack={navigation.goBack}
        />
      }>
      {planItems.map(planItem => (
        <ExerciseCard
          key={planItem.id}
          exerciseId={planItem.exerciseId}
          subtitle={t('common.minutes', {count: planItem.minutes})}
          onPress={() => navigation.navigate('Instructions', {planItem})}
        />
      ))}
    </Screen>
  );
};

export default ExtraPracticeScreen;
