import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import Icon from '../../../components/Icon';
import Picture from '../../../components/Picture';
import {useTheme} from '../../../src/theme';
import CheckMark from '../../shared/CheckMark';
import TapTile from '../../shared/TapTile';

const FLIP_DURATION_MS = 240;

/** `flipProgress` runs from -1, turned away, to 1, facing the patient. */
const getSideStyle = flipProgress => {
  'worklet';
  return {
    opacity: flipProgress > 0 ? 1 : 0,
    transform: [{scaleX: Math.abs(flipProgress)}],
  };
};

const MemoryCard = ({
  number,
  face,
  back,
  size,
  isFaceUp,
  isMatched,
  isPaused,
  onTap,
}) => {
  const {t} = useTranslation();
  const {colors, tones, radii} = useTheme();
  const flipProgress = useDerivedValue(() =>
    withTiming(isFaceUp ? 1 : -1, {duration: FLIP_DURATION_MS}),
  );
  const faceFlipStyle = useAnimatedStyle(() =>
    getSideStyle(flipProgress.value),
  );
  const backFlipStyle = useAnimatedStyle(() =>
    getSideStyle(-flipProgress.value),
  );

  const {solid} = tones[back.tone];
  const borderRadius = Math.min(radii.card, size.width / 6);
  const backStyle = {borderRadius, backgroundColor: solid};
  const ornamentStyle = {
    margin: borderRadius / 3,
    borderRadius: borderRadius * 0.7,
    borderColor: colors.surface,
  };
  const faceStyle = {
    borderRadius,
    borderColor: isMatched ? tones.success.background : solid,
    backgroundColor: isMatched ? tones.success.background : colors.surface,
  };
  const label = isFaceUp
    ? t('cognitive.memoryCards.faceUpCard', {
        number,
        picture: t(`cognitive.memoryCards.faces.${face}`),
      })
    : t('cognitive.memoryCards.card', {number});

  return (
    <TapTile
      label={label}
      disabled={isFaceUp || isPaused}
      onTap={onTap}
      style={size}>
      <Animated.View style={[styles.side, backStyle, backFlipStyle]}>
        <View style={[styles.side, styles.ornament, ornamentStyle]}>
          <Icon name={back.icon} size={size.width * 0.36} color="surface" />
        </View>
      </Animated.View>
      <Animated.View
        style={[styles.side, styles.face, faceStyle, faceFlipStyle]}>
        <Picture name={face} size={size.width * 0.68} />
        {isMatched && (
          <CheckMark parentSize={size.width * 0.8} inset={borderRadius / 5} />
        )}
      </Animated.View>
    </TapTile>
  );
};

const styles = StyleSheet.create({
  side: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ornament: {borderWidth: 2, opacity: 0.45},
  face: {borderWidth: 3},
});

export default MemoryCard;
