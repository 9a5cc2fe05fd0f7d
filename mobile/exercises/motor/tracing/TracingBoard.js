import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import Corridor from './Corridor';
import {useTracing} from './useTracing';
import {useTheme} from '../../../src/theme';
import HitBurst from '../../shared/HitBurst';
import TargetDisc from '../../shared/TargetDisc';
import TouchField from '../../shared/TouchField';
import DragHandle from '../DragHandle';

const TracingBoard = ({scene, ...exerciseProps}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {path, stroke, ...tracing} = useTracing(exerciseProps);
  const {points} = path;
  const markerStyle = useAnimatedStyle(() => {
    const {markerIndex, isPathComplete} = stroke.value;
    const {x, y} = points[isPathComplete ? points.length - 1 : markerIndex];
    return {
      opacity: isPathComplete ? 0 : 1,
      transform: [{translateX: x}, {translateY: y}],
    };
  });
  // Distinguishes the start of the path from its end, which has the same size.
  const glowStyle = {boxShadow: `0 0 12px 6px ${colors.accent}`};

  return (
    <TouchField gesture={tracing.gesture}>
      <Animated.View style={[StyleSheet.absoluteFill, tracing.fadeStyle]}>
        <Corridor
          area={exerciseProps.area}
          path={path}
          stroke={stroke}
          tone={scene.tone}
        />
        <HitBurst {...tracing.burstProps} />
        <TargetDisc
          circle={tracing.target}
          picture={scene.target}
          tone={scene.tone}
          label={t('motor.target')}
          isReached={tracing.isComplete}
        />
        <DragHandle
          diameter={path.markerDiameter}
          picture={scene.marker}
          tone={scene.tone}
          style={[glowStyle, markerStyle]}
        />
      </Animated.View>
    </TouchField>
  );
};

export default TracingBoard;
