import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import Icon from '../../../components/Icon';
import {useThemedStyles} from '../../../src/theme';

// Slow enough for the eyes to follow.
const SWEEP_DURATION_MS = 1800;
const ARROW_SIZE_DP = 32;

/** An arrow that leads the gaze across the board to the edge on `side`, where the search starts. */
const AnchorCue = ({side}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const progress = useSharedValue(0);
  const lineStyle = useAnimatedStyle(() => ({
    width: `${100 * progress.value}%`,
  }));

  useEffect(() => {
    progress.value = withTiming(1, {duration: SWEEP_DURATION_MS});
  }, [progress]);

  return (
    <View
      accessible
      role="img"
      aria-label={t(`cognitive.visualScanning.anchor.${side}`)}
      style={[styles.track, styles[side]]}>
      <Animated.View style={[styles.line, lineStyle]} />
      <View style={styles.arrow}>
        <Icon
          name={side === 'left' ? 'arrow-back' : 'arrow-forward'}
          size={20}
          color="warning"
        />
      </View>
    </View>
  );
};

const createStyles = ({colors, tones, radii}) =>
  StyleSheet.create({
    track: {alignItems: 'center', paddingHorizontal: 8, paddingVertical: 2},
    left: {flexDirection: 'row-reverse'},
    right: {flexDirection: 'row'},
    line: {
      flexShrink: 1,
      height: 4,
      borderRadius: radii.full,
      backgroundColor: colors.accent,
    },
    arrow: {
      width: ARROW_SIZE_DP,
      height: ARROW_SIZE_DP,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      borderWidth: 3,
      borderColor: colors.accent,
      backgroundColor: tones.warning.background,
    },
  });

export default AnchorCue;
