import {EXERCISES} from './exercises';
import {createActiveClock} from '../../../mobile/src/therapy/activeClock';
import {
  CHECKPOINT_INTERVAL_MS,
  isRestDue,
} from '../../../mobile/src/therapy/rounds';

const TICK_INTERVAL_MS = 250;
const BREAK_INTERVAL_MS = 15 * 60000;
// Frees a headset that was put down in the middle of a job.
const UNANSWERED_TIMEOUT_SEC = 15 * 60;
const TIMEOUTS_SEC = {calibration: 10, countdown: 3, finished: 30, stopped: 10};

/**
 * Runs one job: its phases, clock, tally and checkpoints. The phases are
 * symbol, instructions, calibration, countdown, playing, paused, resting,
 * break, and last finished or stopped (by the server).
 *
 * `onUpdate` receives the job's closing update, at each checkpoint and at the
 * end. `onClose` follows when there is nothing more to show.
 */
export const createPlayer = ({job, onChange, onUpdate, onClose}) => {
  const {rules, needsCalibration} = EXERCISES[job.exerciseId];
  const clock = createActiveClock();
  let state = {
    phase: 'symbol',
    isOpen: true,
    hasStarted: false,
    elapsedSec: 0,
    roundIndex: 0,
    tally: rules.createTally(),
  };
  // Wall-clock time, which also passes while the headset sleeps.
  let phaseStartedAt = Date.now();
  let roundStartMs = 0;
  let lastBreakMs = 0;
  let lastCheckpointMs = 0;

  const setState = changes => {
    state = {...state, ...changes};
    onChange();
  };

  const getElapsedSec = () =>
    Math.min(job.durationSec, Math.floor(clock.getActiveMs() / 1000));

  const setPhase = (phase, changes) => {
    clock.setRunning(phase === 'playing');
    phaseStartedAt = Date.now();
    setState({
      phase,
      timerSec: TIMEOUTS_SEC[phase],
      elapsedSec: getElapsedSec(),
      ...changes,
    });
  };

  const computeMetrics = () => rules.computeMetrics(state.tally);

  const saveResult = (isPainful = false) => {
    const metrics = computeMetrics();
    const result = {durationSec: getElapsedSec(), metrics, isPainful};
    lastCheckpointMs = clock.getActiveMs();
    onUpdate({state: 'done', result});
    return result;
  };

  const close = () => {
    clearInterval(tickTimer);
    onClose();
  };

  const decline = () => {
    onUpdate({state: 'failed', failureCode: 'declined'});
    close();
  };

  const finish = ({isPainful} = {}) =>
    setPhase('finished', {isOpen: false, result: saveResult(isPainful)});

  const interrupt = (phase, changes) => {
    setPhase(phase, changes);
    saveResult();
  };

  const tickPlaying = () => {
    const activeMs = clock.getActiveMs();
    if (getElapsedSec() === job.durationSec) {
      finish();
    } else if (clock.isIdle()) {
      interrupt('paused', {isHandLost: false});
    } else if (activeMs - lastBreakMs >= BREAK_INTERVAL_MS) {
      lastBreakMs = activeMs;
      roundStartMs = activeMs;
      interrupt('break');
    } else if (activeMs - lastCheckpointMs >= CHECKPOINT_INTERVAL_MS) {
      saveResult();
    }
    if (getElapsedSec() !== state.elapsedSec) {
      setState({elapsedSec: getElapsedSec()});
    }
  };

  /** Ends the job with whatever was practised. */
  const leave = () => {
    if (!state.isOpen) {
      close();
    } else if (state.hasStarted) {
      finish();
    } else {
      decline();
    }
  };

  const handleTimeout = () => {
    if (state.phase === 'calibration') {
      setPhase('countdown');
    } else if (state.phase === 'countdown') {
      setPhase('playing');
    } else {
      leave();
    }
  };

  const tickWaiting = () => {
    const timeoutSec = TIMEOUTS_SEC[state.phase] ?? UNANSWERED_TIMEOUT_SEC;
    const timerSec =
      timeoutSec - Math.floor((Date.now() - phaseStartedAt) / 1000);
    if (timerSec <= 0) {
      handleTimeout();
    } else if (timerSec !== state.timerSec) {
      setState({timerSec});
    }
  };

  const tickTimer = setInterval(
    () => (state.phase === 'playing' ? tickPlaying() : tickWaiting()),
    TICK_INTERVAL_MS,
  );

  return {
    job,
    getActiveMs: clock.getActiveMs,
    computeMetrics,
    getState: () => state,
    confirmSymbol: () => setPhase('instructions'),
    decline,
    start: () =>
      setPhase(needsCalibration ? 'calibration' : 'countdown', {
        hasStarted: true,
      }),
    pause: ({isHandLost = false} = {}) => {
      if (['calibration', 'countdown', 'playing'].includes(state.phase)) {
        interrupt('paused', {isHandLost});
      }
    },
    resume: () => setPhase('countdown'),
    recordInput: clock.recordInput,
    recordResult: result =>
      setState({tally: rules.recordResult(state.tally, result)}),
    offerRest: () => {
      const activeMs = clock.getActiveMs();
      if (isRestDue({activeMs, roundStartMs, durationSec: job.durationSec})) {
        roundStartMs = activeMs;
        interrupt('resting', {roundIndex: state.roundIndex + 1});
      }
    },
    finish,
    leave,
    stop: () => setPhase('stopped', {isOpen: false}),
  };
};
