import {View} from 'react-native';
import {useAnimatedProps} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';

import {useTheme} from '../../../src/theme';
import {AnimatedPath, ROUND_LINE, formatPathData} from '../svgPaths';

/** Draws the object's start, the straight line to the target, and the `trail` that it took. */
const ReachGuide = ({area, trial: {object, target}, trail, tone}) => {
  const {solid} = useTheme().tones[tone];
  const trailProps = useAnimatedProps(() => ({d: formatPathData(trail.value)}));

  return (
    <View aria-hidden>
      <Svg width={area.width} height={area.height}>
        <AnimatedPath
          {...ROUND_LINE}
          animatedProps={trailProps}
          stroke={solid}
          strokeOpacity={0.28}
          strokeWidth={object.diameter / 5}
        />
        <Path
          {...ROUND_LINE}
          d={formatPathData([object, target])}
          stroke={solid}
          strokeOpacity={0.55}
          strokeWidth={7}
          strokeDasharray={[1, 21]}
        />
        <Circle
          {...ROUND_LINE}
          cx={object.x}
          cy={object.y}
          r={object.diameter * 0.38}
          stroke={solid}
          strokeOpacity={0.45}
          strokeWidth={3}
          strokeDasharray={[6, 10]}
        />
      </Svg>
    </View>
  );
};

export default ReachGuide;
