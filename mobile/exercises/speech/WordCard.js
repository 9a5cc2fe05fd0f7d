import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import FittedText from './FittedText';
import {useThemedStyles} from '../../src/theme';
import PillButton from '../shared/PillButton';

const MAX_WIDTH_DP = 520;
const WORD_FONT_SIZE = 52;

/** The word to match, with the button that speaks it. */
const WordCard = ({text, disabled, onListen}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.card}>
      <FittedText
        testID="speech-text"
        text={text}
        maxFontSize={WORD_FONT_SIZE}
        style={styles.word}
      />
      <PillButton
        isSecondary
        isIconOnly
        icon="volume-high-outline"
        label={t('speech.listen')}
        disabled={disabled}
        onTap={onListen}
      />
    </View>
  );
};

const createStyles = ({
  colors,
  radii,
  isShort,
  neglectSide,
  secondaryControlHeight,
}) => {
  const rowDirection = neglectSide === 'right' ? 'row-reverse' : 'row';
  return StyleSheet.create({
    card: {
      flexDirection: isShort ? 'column' : rowDirection,
      alignItems: 'center',
      gap: 8,
      width: '100%',
      maxWidth: MAX_WIDTH_DP,
      padding: 8,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    word: {flexGrow: 1, alignSelf: 'stretch', height: secondaryControlHeight},
  });
};

export default WordCard;
