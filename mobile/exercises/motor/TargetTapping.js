import {isInsideCircle, isRepeatedTouch, targetTapping} from 'exercise-core';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useManualGesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import TapTarget from './TapTarget';
import {useServices} from '../../src/context/ServicesContext';
import HitBurst, {useHitBurst} from '../shared/HitBurst';
import Landscape from '../shared/Landscape';
import {useActiveTimeout} from '../shared/useActiveTimeout';

const SCENES = [
  {tone: 'motor', picture: 'sunflower'},
  {tone: 'cognitive', picture: 'tropical-fish'},
  {tone: 'warning', picture: 'maple-leaf'},
  {tone: 'primary', picture: 'butterfly'},
  {tone: 'success', picture: 'tangerine'},
];

const TargetTapping = ({
  level,
  area,
  random,
  roundIndex,
  isPaused,
  getActiveMs,
  onResult,
  onRestPoint,
}) => {
  const {haptics} = useServices();
  const [burstProps, playBurst] = useHitBurst();
  const previousTouch = useSharedValue(null);

  const createTrial = (previousTarget, isHit) => ({
    target: targetTapping.createTarget({level, random, area, previousTarget}),
    origin: isHit ? previousTarget : null,
    shownAtMs: getActiveMs(),
    touches: [],
  });
  const [shownTrial, setShownTrial] = useState(() => createTrial(null, false));
  // Touches can arrive faster than React renders, so they update this ref.
  const trial = useRef(shownTrial);
  const {target, shownAtMs} = shownTrial;

  const endTrial = isHit => {
    onResult(trial.current);
    trial.current = createTrial(trial.current.target, isHit);
    setShownTrial(trial.current);
    onRestPoint();
  };

  const recordTouch = point => {
    const elapsedMs = getActiveMs() - trial.current.shownAtMs;
    trial.current = {
      ...trial.current,
      touches: [...trial.current.touches, {...point, elapsedMs}],
    };
    if (isInsideCircle(point, trial.current.target)) {
      haptics.playHit();
      endTrial(true);
    }
  };

  // Each finger is judged on its own, so a resting palm blocks nothing.
  const gesture = useManualGesture({
    enabled: !isPaused,
    onTouchesDown: ({changedTouches}) => {
      'worklet';
      for (const {x, y} of changedTouches) {
        const touch = {x, y, timeMs: performance.now()};
        if (!isRepeatedTouch(touch, previousTouch.value)) {
          previousTouch.value = touch;
          if (isInsideCircle(touch, target)) {
            playBurst(target);
          }
          scheduleOnRN(recordTouch, {x, y});
        }
      }
    },
  });

  const deadlineMs =
    shownAtMs + targetTapping.getLevelParameters(level).visibleMs;
  useActiveTimeout({deadlineMs, isPaused, getActiveMs}, () => endTrial(false));

  const scene = SCENES[roundIndex % SCENES.length];
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.field}>
        <Landscape tone={scene.tone} />
        <HitBurst {...burstProps} />
        <TapTarget key={shownAtMs} target={target} scene={scene} />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({field: {flex: 1, pointerEvents: 'box-only'}});

export default TargetTapping;
