import Animated from 'react-native-reanimated';
import {Path} from 'react-native-svg';

export const AnimatedPath = Animated.createAnimatedComponent(Path);

export const ROUND_LINE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

export const formatPathData = points => {
  'worklet';
  return `M${points.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
};
