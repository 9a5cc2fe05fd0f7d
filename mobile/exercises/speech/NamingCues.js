import {pictureNaming} from 'exercise-core';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import FittedText from './FittedText';
import AppText from '../../components/AppText';
import {useThemedStyles} from '../../src/theme';

const WORD_FONT_SIZE = 40;
const COMPACT_MEANING_FONT_SIZE = 18;
// Keeps the underscores apart, so that they can be counted.
const WORD_LETTER_SPACING_EM = 0.12;

/** Returns what is spoken for `cue`. Only the whole-word cue contains the word. */
export const getSpokenCue = (t, {word, cue}) =>
  ({
    none: t('speech.pictureNaming.prompt'),
    meaning: word.meaning,
    firstSound: t('speech.pictureNaming.startsLike', {
      example: word.soundExample,
    }),
    wholeWord: word.text,
  })[cue];

/** Shows the cues for `word` up to `cue`, or with `isCompact` only that one. */
const NamingCues = ({word, cue, tone, isCompact}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const showsLetters = cue !== 'meaning';

  return (
    <>
      {showsLetters && (
        <FittedText
          testID="speech-text"
          text={cue === 'wholeWord' ? word.text : pictureNaming.maskWord(word)}
          aria-label={getSpokenCue(t, {word, cue})}
          color={tone}
          maxFontSize={WORD_FONT_SIZE}
          letterSpacingEm={WORD_LETTER_SPACING_EM}
          style={styles.letters}
        />
      )}
      {!isCompact && (
        <AppText color="secondaryText" align="center" aria-live="polite">
          {word.meaning}
        </AppText>
      )}
      {isCompact && !showsLetters && (
        <FittedText
          text={word.meaning}
          variant="body"
          maxFontSize={COMPACT_MEANING_FONT_SIZE}
          style={styles.compactMeaning}
        />
      )}
    </>
  );
};

const createStyles = ({isTablet}) =>
  StyleSheet.create({
    letters: {height: isTablet ? 56 : 42},
    compactMeaning: {height: 60},
  });

export default NamingCues;
