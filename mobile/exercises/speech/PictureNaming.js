import {pictureNaming} from 'exercise-core';
import {useTranslation} from 'react-i18next';

import NamingCues, {getSpokenCue} from './NamingCues';
import PictureScene from './PictureScene';
import {getSceneTone} from './scenes';
import SelfRatedLayout from './SelfRatedLayout';
import {useIsCompact} from './useIsCompact';
import {getFeedbackKey, useSelfRatedTrial} from './useSelfRatedTrial';
import PillButton from '../shared/PillButton';
import TaskPrompt from '../shared/TaskPrompt';
import {useNarration} from '../shared/useNarration';

// Long enough to read or hear the word, which a rating reveals.
const FEEDBACK_MS = 2000;

const PictureNaming = props => {
  const {t} = useTranslation();
  const isCompact = useIsCompact(props.area);
  const {trial, rateTrial, updateTrial, isLocked} = useSelfRatedTrial(
    {rules: pictureNaming, feedbackMs: FEEDBACK_MS},
    props,
  );
  const {item: word, cueCount, rating, isPremature} = trial;
  const cue = rating ? 'wholeWord' : pictureNaming.CUES[cueCount];
  const spokenCue = getSpokenCue(t, {word, cue});
  const instruction = t(getFeedbackKey(trial) ?? 'speech.pictureNaming.prompt');
  const speakText = useNarration(
    isPremature ? `${instruction}. ${spokenCue}` : spokenCue,
    props,
  );
  const tone = getSceneTone(props.roundIndex);
  const hasCue = cue !== 'none';
  const showsInstruction = !isCompact || !hasCue || isPremature;

  const speakCue = () => {
    props.onInput();
    speakText(spokenCue);
  };

  return (
    <SelfRatedLayout
      rating={rating}
      isLocked={isLocked}
      isCompact={isCompact}
      onRate={rateTrial}
      cueButtons={
        <>
          <PillButton
            isSecondary
            fill
            icon="bulb-outline"
            label={t('speech.pictureNaming.hint')}
            disabled={isLocked || cue === 'wholeWord'}
            onTap={() =>
              updateTrial({cueCount: cueCount + 1, isPremature: false})
            }
          />
          <PillButton
            isSecondary
            fill
            icon="volume-high-outline"
            label={t('speech.listen')}
            disabled={isLocked}
            onTap={speakCue}
          />
        </>
      }>
      {showsInstruction && <TaskPrompt>{instruction}</TaskPrompt>}
      <PictureScene picture={word.picture} tone={tone} />
      {hasCue && (
        <NamingCues word={word} cue={cue} tone={tone} isCompact={isCompact} />
      )}
    </SelfRatedLayout>
  );
};

export default PictureNaming;
