import {isInsideCircle, isRepeatedTouch, targetTapping} from 'exercise-core';
import {useTranslation} from 'react-i18next';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {useServices} from '../../src/context/ServicesContext';
import HitBurst, {useHitBurst} from '../shared/HitBurst';
import Landscape from '../shared/Landscape';
import TargetDisc from '../shared/TargetDisc';
import TouchField from '../shared/TouchField';
import {useActiveTimeout} from '../shared/useActiveTimeout';
import {useGameState} from '../shared/useGameState';
import {useTouchGesture} from '../shared/useTouchGesture';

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
  onInput,
  onResult,
  onRestPoint,
}) => {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const [burstProps, playBurst] = useHitBurst();
  const previousTouch = useSharedValue(null);

  const createTrial = (previousTarget, isHit) => ({
    target: targetTapping.createTarget({level, random, area, previousTarget}),
    origin: isHit ? previousTarget : null,
    shownAtMs: getActiveMs(),
    touches: [],
  });
  const [{target, shownAtMs}, store] = useGameState(() =>
    createTrial(null, false),
  );

  const endTrial = (trial, isHit) => {
    onResult(trial);
    store.setState(createTrial(trial.target, isHit));
    onRestPoint();
  };

  const recordTouch = point => {
    onInput();
    const trial = store.getState();
    const touch = {...point, elapsedMs: getActiveMs() - trial.shownAtMs};
    const touchedTrial = {...trial, touches: [...trial.touches, touch]};
    if (isInsideCircle(point, trial.target)) {
      haptics.playHit();
      endTrial(touchedTrial, true);
    } else {
      store.setState(touchedTrial);
    }
  };

  const gesture = useTouchGesture({
    enabled: !isPaused,
    onDown: touch => {
      'worklet';
      if (!isRepeatedTouch(touch, previousTouch.value)) {
        previousTouch.value = touch;
        if (isInsideCircle(touch, target)) {
          playBurst(target);
        }
        scheduleOnRN(recordTouch, {x: touch.x, y: touch.y});
      }
    },
  });

  const deadlineMs =
    shownAtMs + targetTapping.getLevelParameters(level).visibleMs;
  useActiveTimeout({deadlineMs, isPaused, getActiveMs}, () =>
    endTrial(store.getState(), false),
  );

  const scene = SCENES[roundIndex % SCENES.length];
  return (
    <TouchField gesture={gesture}>
      <Landscape tone={scene.tone} />
      <HitBurst {...burstProps} />
      <TargetDisc
        key={shownAtMs}
        circle={target}
        label={t('motor.target')}
        {...scene}
      />
    </TouchField>
  );
};

export default TargetTapping;
