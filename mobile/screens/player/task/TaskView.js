import {StyleSheet, View} from 'react-native';

import Countdown from './Countdown';
import PauseView from './PauseView';
import RestView from './RestView';
import TaskHeader from './TaskHeader';
import Screen from '../../../components/Screen';
import {useLayoutSize} from '../../../components/useLayoutSize';
import {EXERCISES} from '../../../exercises/registry';
import {useBackAction} from '../../../src/hooks/useBackAction';
import {usePlayer} from '../../../src/hooks/usePlayer';

/** Plays an `assignment`. `onFinish` receives {durationSec, metrics, isPainful}. */
const TaskView = ({assignment, onCheckpoint, onFinish}) => {
  const {profile, planItem, level, durationSec} = assignment;
  const {rules, Component, keepsStateOnRotation} =
    EXERCISES[planItem.exerciseId];
  const player = usePlayer({rules, durationSec, onCheckpoint, onFinish});
  const [area, onAreaLayout] = useLayoutSize();
  const {phase} = player;
  const hasOverlay = phase === 'paused' || phase === 'resting';
  useBackAction(player.pause);

  // Observes every touch without claiming it from the exercise.
  const observeTouch = () => {
    player.exerciseProps.onInput();
    return false;
  };

  return (
    <View style={styles.fill}>
      <View aria-hidden={hasOverlay} style={styles.fill}>
        <Screen
          isScrollable={false}
          isFullWidth
          header={<TaskHeader assignment={assignment} player={player} />}>
          <View
            onLayout={onAreaLayout}
            onStartShouldSetResponderCapture={observeTouch}
            style={styles.area}>
            {phase === 'countdown' && <Countdown onEnd={player.resume} />}
            {phase !== 'countdown' && area && (
              // By default, rotation starts a new trial that fits the new area. The tally stays.
              <Component
                key={keepsStateOnRotation ? undefined : area.width}
                level={level}
                profile={profile}
                area={area}
                {...player.exerciseProps}
              />
            )}
          </View>
        </Screen>
      </View>
      {hasOverlay && (
        <View style={StyleSheet.absoluteFill}>
          {phase === 'paused' ? (
            <PauseView assignment={assignment} player={player} />
          ) : (
            <RestView assignment={assignment} player={player} />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  area: {flex: 1, marginBottom: 16},
});

export default TaskView;
