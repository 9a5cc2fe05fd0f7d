import {readAloud} from 'exercise-core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import FittedText from './FittedText';
import {getSceneTone} from './scenes';
import SelfRatedLayout from './SelfRatedLayout';
import {useIsCompact} from './useIsCompact';
import {getFeedbackKey, useSelfRatedTrial} from './useSelfRatedTrial';
import {useTheme, useThemedStyles} from '../../src/theme';
import Landscape from '../shared/Landscape';
import PillButton from '../shared/PillButton';
import TaskPrompt from '../shared/TaskPrompt';
import {useNarration} from '../shared/useNarration';

const FEEDBACK_MS = 800;
const PHONE_FONT_SIZES = {word: 56, sentence: 34};
const TABLET_FONT_SIZES = {word: 96, sentence: 52};

const ReadAloud = props => {
  const {t} = useTranslation();
  const {isWide} = useTheme();
  const styles = useThemedStyles(createStyles);
  const isCompact = useIsCompact(props.area);
  const {trial, rateTrial, updateTrial, isLocked} = useSelfRatedTrial(
    {rules: readAloud, feedbackMs: FEEDBACK_MS},
    props,
  );
  const {text} = trial.item;
  const instruction = t(getFeedbackKey(trial) ?? 'speech.readAloud.prompt');
  const speakText = useNarration(trial.rating ? null : instruction, props);
  const fontSizes = isWide ? TABLET_FONT_SIZES : PHONE_FONT_SIZES;

  const speakPrompt = () => {
    updateTrial({cueCount: 1});
    speakText(text);
  };

  return (
    <SelfRatedLayout
      rating={trial.rating}
      isLocked={isLocked}
      isCompact={isCompact}
      onRate={rateTrial}
      cueButtons={
        <PillButton
          isSecondary
          fill
          icon="volume-high-outline"
          label={t('speech.listen')}
          disabled={isLocked}
          onTap={speakPrompt}
        />
      }>
      <TaskPrompt>{instruction}</TaskPrompt>
      <View style={styles.scene}>
        <Landscape tone={getSceneTone(props.roundIndex)} />
        <FittedText
          testID="speech-text"
          text={text}
          maxFontSize={text.includes(' ') ? fontSizes.sentence : fontSizes.word}
          style={styles.text}
        />
      </View>
    </SelfRatedLayout>
  );
};

const createStyles = ({isTablet}) =>
  StyleSheet.create({
    scene: {flex: 1},
    text: {flex: 1, margin: isTablet ? 28 : 8},
  });

export default ReadAloud;
