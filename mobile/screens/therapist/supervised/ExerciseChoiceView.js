import {useTranslation} from 'react-i18next';

import AssignmentCard from './AssignmentCard';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

const ExerciseChoiceView = ({profile, planItems, onStart, onEnd}) => {
  const {t} = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={profile.displayName}
          subtitle={t('supervised.title')}
        />
      }
      footer={
        <Button
          variant="outline"
          icon="lock-closed-outline"
          label={t('supervised.end')}
          onPress={onEnd}
        />
      }>
      {planItems.map(planItem => (
        <AssignmentCard
          key={planItem.id}
          planItem={planItem}
          onStart={level =>
            onStart({
              profile,
              planItem,
              level,
              durationSec: planItem.minutes * 60,
            })
          }
        />
      ))}
    </Screen>
  );
};

export default ExerciseChoiceView;
