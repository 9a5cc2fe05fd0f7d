import {EXERCISES} from './exercises';
import {createActiveClock} from '../../../mobile/src/therapy/activeClock';
import {
  CHECKPOINT_INTERVAL_MS,
  isRestDue,
} from '../../../mobile/src/therapy/rounds';

const TICK_INTERVAL_MS = 250;
const BREAK_INTERVAL_MS = 15 * 60000;
// Releases the headset from a job that its wearer abandoned.
const DIALOG_TIMEOUT_SEC = 15 * 60;
const PHASE_TIMEOUTS_SEC = {
  calibration: 10,
  countdown: 3,
  finished: 30,
  cancelled: 10,
};

/**
 * Runs one job: its phases, clock, tally and checkpoints. The phases are
 * symbol, instructions, calibration, countdown, playing, paused, resting,
 * break, and last finished or cancelled (by the server).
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
  let isCalibrationPending = false;
  let isInputPending = false;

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
      timerSec: PHASE_TIMEOUTS_SEC[phase],
      elapsedSec: getElapsedSec(),
      ...changes,
    });
  };

  const getEntryPhase = () =>
    isCalibrationPending ? 'calibration' : 'countdown';

  const computeMetrics = () => rules.computeMetrics(state.tally);

  const saveResult = (isPainful = false) => {
    const metrics = computeMetrics();
    const result = {durationSec: getElapsedSec(), metrics, isPainful};
    lastCheckpointMs = clock.getActiveMs();
    onUpdate({state: 'done', result});
    return result;
  };

  const closePlayer = () => {
    clearInterval(tickTimer);
    onClose();
  };

  const declineJob = () => {
    onUpdate({state: 'failed', failureCode: 'declined'});
    closePlayer();
  };

  const finishJob = ({isPainful} = {}) =>
    setPhase('finished', {isOpen: false, result: saveResult(isPainful)});

  const interruptTask = (phase, changes) => {
    setPhase(phase, changes);
    saveResult();
  };

  const handlePlayingTick = () => {
    if (isInputPending) {
      isInputPending = false;
      clock.recordInput();
    }
    const activeMs = clock.getActiveMs();
    if (getElapsedSec() === job.durationSec) {
      finishJob();
    } else if (clock.isIdle()) {
      interruptTask('paused', {isHandLost: false});
    } else if (activeMs - lastBreakMs >= BREAK_INTERVAL_MS) {
      lastBreakMs = activeMs;
      roundStartMs = activeMs;
      interruptTask('break');
    } else if (activeMs - lastCheckpointMs >= CHECKPOINT_INTERVAL_MS) {
      saveResult();
    }
    if (getElapsedSec() !== state.elapsedSec) {
      setState({elapsedSec: getElapsedSec()});
    }
  };

  /** Finishes a started job, declines an unstarted one, and closes an ended one. */
  const exitJob = () => {
    if (!state.isOpen) {
      closePlayer();
    } else if (state.hasStarted) {
      finishJob();
    } else {
      declineJob();
    }
  };

  const handleTimeout = () => {
    if (state.phase === 'calibration') {
      isCalibrationPending = false;
      setPhase('countdown');
    } else if (state.phase === 'countdown') {
      setPhase('playing');
    } else {
      exitJob();
    }
  };

  const handleDialogTick = () => {
    const timeoutSec = PHASE_TIMEOUTS_SEC[state.phase] ?? DIALOG_TIMEOUT_SEC;
    const timerSec =
      timeoutSec - Math.floor((Date.now() - phaseStartedAt) / 1000);
    if (timerSec <= 0) {
      handleTimeout();
    } else if (timerSec !== state.timerSec) {
      setState({timerSec});
    }
  };

  const tickTimer = setInterval(
    () =>
      state.phase === 'playing' ? handlePlayingTick() : handleDialogTick(),
    TICK_INTERVAL_MS,
  );

  return {
    job,
    getActiveMs: clock.getActiveMs,
    computeMetrics,
    getState: () => state,
    confirmSymbol: () => setPhase('instructions'),
    decline: declineJob,
    start: () => {
      isCalibrationPending = needsCalibration;
      setPhase(getEntryPhase(), {hasStarted: true});
    },
    pause: ({isHandLost = false} = {}) => {
      if (['calibration', 'countdown', 'playing'].includes(state.phase)) {
        interruptTask('paused', {isHandLost});
      }
    },
    resume: () => setPhase(getEntryPhase()),
    /** Called in every frame with movement. Reading the clock allocates, so the next tick does that. */
    recordInput: () => {
      isInputPending = true;
    },
    recordResult: result =>
      setState({tally: rules.recordResult(state.tally, result)}),
    offerRest: () => {
      const activeMs = clock.getActiveMs();
      if (isRestDue({activeMs, roundStartMs, durationSec: job.durationSec})) {
        roundStartMs = activeMs;
        interruptTask('resting', {roundIndex: state.roundIndex + 1});
      }
    },
    finish: finishJob,
    exit: exitJob,
    cancel: () => setPhase('cancelled', {isOpen: false}),
  };
};
