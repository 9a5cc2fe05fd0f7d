import {isInsideCircle} from 'exercise-core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {scheduleOnRN} from 'react-native-worklets';

import {useGoNoGo} from './useGoNoGo';
import Icon from '../../../components/Icon';
import {useTheme} from '../../../src/theme';
import {getCircleStyle} from '../../shared/circleStyle';
import HitBurst, {useHitBurst} from '../../shared/HitBurst';
import PopIn from '../../shared/PopIn';
import TargetDisc from '../../shared/TargetDisc';
import TouchField from '../../shared/TouchField';
import {useTouchGesture} from '../../shared/useTouchGesture';
import {getStimulusLabelKey, getStimulusPicture} from '../stimulusScenes';

const MAX_DIAMETER_DP = 340;
const DIAMETER_SHARE_OF_SHORT_SIDE = 0.8;

const GoNoGoBoard = ({scene, ...exerciseProps}) => {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const {kind, trialIndex, wasCorrect, recordTap} = useGoNoGo(exerciseProps);
  const [burstProps, playBurst] = useHitBurst();
  const {width, height} = exerciseProps.area;
  const circle = {
    x: width / 2,
    y: height / 2,
    diameter: Math.min(
      Math.min(width, height) * DIAMETER_SHARE_OF_SHORT_SIDE,
      MAX_DIAMETER_DP,
    ),
  };

  // Not a TapTile: a reaction time ends when the finger lands, not when it lifts.
  const gesture = useTouchGesture({
    enabled: !exerciseProps.isPaused,
    onDown: touch => {
      'worklet';
      if (isInsideCircle(touch, circle)) {
        if (kind === 'target') {
          playBurst(circle);
        }
        scheduleOnRN(recordTap);
      }
    },
  });

  const outlineStyle = {borderColor: `${tones[scene.tone].solid}66`};
  return (
    <TouchField gesture={gesture}>
      <HitBurst {...burstProps} />
      {kind ? (
        <TargetDisc
          circle={circle}
          picture={getStimulusPicture(scene, kind, trialIndex)}
          tone={scene.tone}
          label={t(getStimulusLabelKey(kind))}
        />
      ) : (
        <View style={[styles.outline, getCircleStyle(circle), outlineStyle]}>
          {wasCorrect && (
            <PopIn>
              <Icon
                name="checkmark-circle"
                size={circle.diameter / 3}
                color="success"
              />
            </PopIn>
          )}
        </View>
      )}
    </TouchField>
  );
};

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderStyle: 'dashed',
  },
});

export default GoNoGoBoard;
