import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import ReachGuide from './ReachGuide';
import {useReach} from './useReach';
import HitBurst from '../../shared/HitBurst';
import TargetDisc from '../../shared/TargetDisc';
import TouchField from '../../shared/TouchField';
import DragHandle from '../DragHandle';

const ReachBoard = ({scene, ...exerciseProps}) => {
  const {t} = useTranslation();
  const {trial, position, scale, ...reach} = useReach(exerciseProps);
  const objectStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: position.value.x},
      {translateY: position.value.y},
      {scale: scale.value},
    ],
  }));

  return (
    <TouchField gesture={reach.gesture}>
      <Animated.View style={[StyleSheet.absoluteFill, reach.fadeStyle]}>
        <ReachGuide
          area={exerciseProps.area}
          trial={trial}
          trail={reach.trail}
          tone={scene.tone}
        />
        <HitBurst {...reach.burstProps} />
        <TargetDisc
          circle={trial.target}
          picture={scene.target}
          tone={scene.tone}
          label={t('motor.target')}
          isReached={reach.isComplete}
        />
        <DragHandle
          diameter={trial.object.diameter}
          picture={scene.object}
          tone={scene.tone}
          style={objectStyle}
        />
      </Animated.View>
    </TouchField>
  );
};

export default ReachBoard;
