import {useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const INITIAL_SCALE = 0.7;
const APPEAR_DURATION_MS = 150;

/** A view that grows to its size when it mounts. */
const PopIn = ({style, ...viewProps}) => {
  const scale = useSharedValue(INITIAL_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.value}],
  }));

  useEffect(() => {
    scale.value = withTiming(1, {duration: APPEAR_DURATION_MS});
  }, [scale]);

  return <Animated.View {...viewProps} style={[style, scaleStyle]} />;
};

export default PopIn;
