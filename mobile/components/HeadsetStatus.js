import {useEffect} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import AppText from './AppText';
import HeadsetTile from './HeadsetTile';
import {Column} from './layout';
import {useTheme} from '../src/theme';

const PULSE_DURATION_MS = 1400;
const MAX_HALO_SIZE_DP = 220;

const Illustration = ({tone, isPulsing}) => {
  const {tones, isCramped, isShort} = useTheme();
  const {height} = useWindowDimensions();
  const size = Math.min(MAX_HALO_SIZE_DP, height * (isCramped ? 0.14 : 0.24));
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.value}],
  }));
  const haloShape = {
    borderRadius: size / 2,
    backgroundColor: tones[tone].background,
  };

  useEffect(() => {
    scale.value = isPulsing
      ? withRepeat(withTiming(0.88, {duration: PULSE_DURATION_MS}), -1, true)
      : withTiming(1);
  }, [isPulsing, scale]);

  // A phone in landscape needs its height for the text.
  if (isShort) {
    return null;
  }
  return (
    <View style={[styles.illustration, {width: size, height: size}]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.halo, haloShape, pulseStyle]}
      />
      <HeadsetTile tone={tone} size={size * 0.75} isRound />
    </View>
  );
};

/** A drawn headset, what its situation is, and details as `children`. */
const HeadsetStatus = ({
  tone = 'primary',
  isPulsing = false,
  title,
  message,
  children,
}) => (
  <Column isCentered style={styles.container}>
    <Illustration tone={tone} isPulsing={isPulsing} />
    <AppText variant="subtitle" role="heading" align="center">
      {title}
    </AppText>
    <AppText color="secondaryText" align="center">
      {message}
    </AppText>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
  },
  illustration: {alignItems: 'center', justifyContent: 'center'},
  halo: {opacity: 0.5},
});

export default HeadsetStatus;
