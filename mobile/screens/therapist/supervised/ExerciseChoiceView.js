import {useTranslation} from 'react-i18next';

import AssignmentCard from './AssignmentCard';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {useInterruptedSessions} from '../../../src/hooks/sessionRecording';
import PendingJobBanners from '../../patient/headset/PendingJobBanners';

/** `onStart` receives {assignment, initialJob?}, and `onRate` {draft, isPainful?}. */
const ExerciseChoiceView = ({profile, planItems, onStart, onRate, onEnd}) => {
  const {t} = useTranslation();
  const interruptedDraft = useInterruptedSessions().find(
    draft => draft.patientId === profile.id,
  );

  const startItem = (planItem, level) =>
    onStart({
      assignment: {
        profile,
        planItem,
        level,
        durationSec: planItem.minutes * 60,
      },
    });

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
      {interruptedDraft && (
        <Banner
          tone="warning"
          icon="time"
          title={t('today.interrupted.title')}
          message={t(`catalogue.titles.${interruptedDraft.exerciseId}`)}
          actionLabel={t('common.save')}
          onPress={() => onRate({draft: interruptedDraft})}
        />
      )}
      <PendingJobBanners
        profile={profile}
        onResume={onStart}
        onResult={onRate}
      />
      {planItems.map(planItem => (
        <AssignmentCard
          key={planItem.id}
          planItem={planItem}
          onStart={level => startItem(planItem, level)}
        />
      ))}
    </Screen>
  );
};

export default ExerciseChoiceView;
