import {computePathLength} from 'exercise-core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnimatedProps} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '../../../src/theme';
import {AnimatedPath, ROUND_LINE, formatPathData} from '../svgPaths';

const BORDER_WIDTH_DP = 2.5;
const HALO_WIDTH_DP = 9;

/** The path to trace. It fills up to the marker, and gets a halo while the finger is outside. */
const Corridor = ({area, path: {points, corridorWidth}, stroke, tone}) => {
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  const {solid} = tones[tone];
  const line = {...ROUND_LINE, d: formatPathData(points)};
  const length = computePathLength(points);
  const stepCount = points.length - 1;
  const dotSize = Math.min(7, corridorWidth / 5);

  const haloProps = useAnimatedProps(() => ({
    strokeOpacity: stroke.value.isInside || stroke.value.isPathComplete ? 0 : 1,
  }));
  const progressProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - stroke.value.markerIndex / stepCount),
  }));

  return (
    <View accessible role="img" aria-label={t('motor.pathTracing.path')}>
      <Svg width={area.width} height={area.height}>
        <AnimatedPath
          {...line}
          animatedProps={haloProps}
          stroke={colors.accent}
          strokeWidth={corridorWidth + 2 * HALO_WIDTH_DP}
        />
        <Path
          {...line}
          stroke={solid}
          strokeWidth={corridorWidth + 2 * BORDER_WIDTH_DP}
        />
        <Path {...line} stroke={colors.surface} strokeWidth={corridorWidth} />
        <Path
          {...line}
          stroke={solid}
          strokeOpacity={0.6}
          strokeWidth={dotSize}
          strokeDasharray={[1, 3 * dotSize]}
        />
        <AnimatedPath
          {...line}
          animatedProps={progressProps}
          stroke={solid}
          strokeOpacity={0.55}
          strokeWidth={corridorWidth}
          strokeDasharray={[length, 2 * length]}
        />
      </Svg>
    </View>
  );
};

export default Corridor;
