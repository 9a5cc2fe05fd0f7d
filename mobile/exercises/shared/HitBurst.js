import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {getCircleStyle} from './circleStyle';
import {useTheme} from '../../src/theme';

const BURST_DURATION_MS = 250;

/** Returns the props of a HitBurst, and the worklet that plays it around a circle. */
export const useHitBurst = () => {
  const circle = useSharedValue({x: 0, y: 0, diameter: 0});
  const progress = useSharedValue(1);

  const playBurst = hitCircle => {
    'worklet';
    circle.value = hitCircle;
    progress.value = 0;
    progress.value = withTiming(1, {duration: BURST_DURATION_MS});
  };

  return [{circle, progress}, playBurst];
};

const HitBurst = ({circle, progress}) => {
  const {colors} = useTheme();
  const burstStyle = useAnimatedStyle(() => ({
    ...getCircleStyle(circle.value),
    opacity: 1 - progress.value,
    transform: [{scale: 1 + progress.value / 2}],
  }));
  return (
    <Animated.View
      style={[styles.burst, {borderColor: colors.accent}, burstStyle]}
    />
  );
};

const styles = StyleSheet.create({
  burst: {position: 'absolute', borderWidth: 10, pointerEvents: 'none'},
});

export default HitBurst;
