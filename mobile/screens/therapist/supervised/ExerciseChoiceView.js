import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import AssignmentCard from './AssignmentCard';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import EqualColumns from '../../../components/EqualColumns';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {useInterruptedSessions} from '../../../src/hooks/sessionRecording';
import PendingJobBanners from '../../patient/headset/PendingJobBanners';

/** `onStart` receives {assignment, initialJob?}, and `onRate` {draft, isPainful?}. */
const ExerciseChoiceView = ({
  profile,
  planItems,
  doneExerciseIds,
  onStart,
  onRate,
  onEnd,
}) => {
  const {t} = useTranslation();
  const interruptedDraft = useInterruptedSessions().find(
    draft => draft.patientId === profile.id,
  );

  const isDone = planItem => doneExerciseIds.includes(planItem.exerciseId);
  const buildAssignment = planItem => ({
    profile,
    planItem,
    level: planItem.level,
    durationSec: planItem.minutes * 60,
  });
  const [assignment, setAssignment] = useState(() =>
    buildAssignment(planItems.find(item => !isDone(item)) ?? planItems[0]),
  );

  const header = (
    <ScreenHeader title={profile.displayName} subtitle={t('supervised.title')}>
      <Avatar name={profile.displayName} />
    </ScreenHeader>
  );
  const footer = (
    <EqualColumns>
      <Button
        variant="outline"
        icon="lock-closed-outline"
        label={t('supervised.end')}
        onPress={onEnd}
      />
      <Button
        icon="play"
        label={t('today.start')}
        onPress={() => onStart({assignment})}
      />
    </EqualColumns>
  );

  return (
    <Screen header={header} footer={footer}>
      {interruptedDraft && (
        <Banner
          tone="warning"
          icon="time"
          title={t('today.interrupted.title')}
          message={t(`catalogue.titles.${interruptedDraft.exerciseId}`)}
          actionLabel={t('common.save')}
          onPress={() =>
            onRate({
              draft: interruptedDraft,
              isPainful: interruptedDraft.isPainful,
            })
          }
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
          level={assignment.level}
          isSelected={planItem.id === assignment.planItem.id}
          isDone={isDone(planItem)}
          onSelect={() => setAssignment(buildAssignment(planItem))}
          onLevelChange={level => setAssignment({...assignment, level})}
        />
      ))}
      <AppText variant="caption" color="secondaryText" align="center">
        {t('supervised.pinPurpose')}
      </AppText>
    </Screen>
  );
};

export default ExerciseChoiceView;
