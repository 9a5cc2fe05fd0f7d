import {createRandom} from 'exercise-core';
import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {AppState} from 'react-native';

import {useServices} from '../context/ServicesContext';
import {createObservable} from '../storage/observable';
import {createActiveClock} from '../therapy/activeClock';
import {CHECKPOINT_INTERVAL_MS, isRestDue} from '../therapy/rounds';

const TICK_INTERVAL_MS = 250;

/**
 * Runs one exercise: its clock, tally, pauses, rounds and checkpoints.
 * `phase` is countdown, playing, resting (between rounds) or paused.
 * `onCheckpoint` and `onFinish` receive {durationSec, metrics}.
 */
export const usePlayer = ({rules, durationSec, onCheckpoint, onFinish}) => {
  const {keepAwake} = useServices();
  const [phase, setPhase] = useState('countdown');
  const [roundIndex, setRoundIndex] = useState(0);
  const [clock] = useState(() => createActiveClock());
  const [random] = useState(() => createRandom(Math.random()));
  // Observables, so that a change renders only the component that shows it.
  const [elapsedSec] = useState(() => createObservable(0));
  const [tally] = useState(() => createObservable(rules.createTally()));
  const roundStartMs = useRef(0);

  const getElapsedSec = () =>
    Math.min(durationSec, Math.floor(clock.getActiveMs() / 1000));
  const getProgress = () => ({
    durationSec: getElapsedSec(),
    metrics: rules.computeMetrics(tally.getState()),
  });

  const finish = ({isPainful = false} = {}) => {
    setPhase('finished');
    onFinish({...getProgress(), isPainful});
  };

  const handleTick = useEffectEvent(() => {
    elapsedSec.setState(getElapsedSec());
    if (getElapsedSec() === durationSec) {
      finish();
    } else if (clock.isIdle()) {
      setPhase('paused');
    }
  });
  const saveCheckpoint = useEffectEvent(() => onCheckpoint?.(getProgress()));

  useEffect(() => {
    if (phase !== 'playing') {
      return;
    }
    clock.setRunning(true);
    keepAwake.activate();
    const tickTimer = setInterval(() => handleTick(), TICK_INTERVAL_MS);
    const checkpointTimer = setInterval(
      () => saveCheckpoint(),
      CHECKPOINT_INTERVAL_MS,
    );
    return () => {
      clearInterval(tickTimer);
      clearInterval(checkpointTimer);
      keepAwake.deactivate();
      clock.setRunning(false);
      saveCheckpoint();
    };
  }, [phase, clock, keepAwake]);

  const pause = useCallback(
    () => setPhase(current => (current === 'finished' ? current : 'paused')),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        // Timers may stop before React runs the effect's cleanup.
        clock.setRunning(false);
        pause();
      }
    });
    return () => subscription.remove();
  }, [clock, pause]);

  const onResult = useCallback(
    result => tally.setState(rules.recordResult(tally.getState(), result)),
    [rules, tally],
  );

  const onRestPoint = useCallback(() => {
    const activeMs = clock.getActiveMs();
    if (
      isRestDue({activeMs, roundStartMs: roundStartMs.current, durationSec})
    ) {
      roundStartMs.current = activeMs;
      setRoundIndex(index => index + 1);
      setPhase(current => (current === 'playing' ? 'resting' : current));
    }
  }, [clock, durationSec]);

  return {
    phase,
    elapsedSec,
    tally,
    getProgress,
    pause,
    resume: () => setPhase('playing'),
    finish,
    exerciseProps: {
      random,
      roundIndex,
      durationMs: durationSec * 1000,
      isPaused: phase !== 'playing',
      getActiveMs: clock.getActiveMs,
      onInput: clock.recordInput,
      onInputExpectedChange: clock.setInputExpected,
      onResult,
      onRestPoint,
    },
  };
};
