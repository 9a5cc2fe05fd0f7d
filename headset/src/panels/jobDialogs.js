import {
  convertToMinutes,
  isLongEnough,
} from '../../../mobile/src/therapy/sessions';
import {EXERCISES, getWorkingSide} from '../flow/exercises';
import {formatClock} from '../locales';

const listPauseButtons = ({t, player}, resumeKey) => [
  {label: t(resumeKey), icon: 'play', onSelect: player.resume},
  {label: t('player.pause.stop'), icon: 'stop', onSelect: player.finish},
  {
    label: t('player.pause.hurts'),
    icon: 'alert',
    variant: 'danger',
    onSelect: () => player.finish({isPainful: true}),
  },
];

const listExitButtons = ({t, player}) => [
  {label: t('result.close'), icon: 'check', onSelect: player.exit},
];

const describeSymbol = ({t, job, player}) => ({
  picture: {name: job.symbol, tone: 'primary', size: 220},
  title: t('symbol.title'),
  message: t('symbol.message'),
  buttons: [
    {label: t('symbol.confirm'), icon: 'check', onSelect: player.confirmSymbol},
    {label: t('symbol.decline'), icon: 'close', onSelect: player.decline},
  ],
});

const describeInstructions = ({t, job, player}) => {
  const {picture, tone} = EXERCISES[job.exerciseId];
  const hand = t(`hands.${getWorkingSide(job)}`);
  const minutes = convertToMinutes(job.durationSec);
  return {
    picture: {name: picture, tone},
    title: t(`catalogue.titles.${job.exerciseId}`),
    badges: [
      {text: t('instructions.level', {level: job.level}), tone},
      {text: t('instructions.minutes', {minutes}), tone},
      {text: t('instructions.seated'), tone: 'warning'},
    ],
    steps: t(`exercises.${job.exerciseId}.steps`, {hand, returnObjects: true}),
    buttons: [
      {
        label: t('player.instructions.start'),
        icon: 'play',
        onSelect: player.start,
      },
    ],
  };
};

const describeCalibration = ({t, job, timerSec}) => ({
  isDistant: true,
  timerSec,
  title: t('calibration.title'),
  message: t('calibration.message', {hand: t(`hands.${getWorkingSide(job)}`)}),
});

const describeCountdown = ({t, timerSec}) => ({
  isDistant: true,
  timerSec,
  title: t('player.getReady'),
});

const describePause = context => {
  const {t, job, player, elapsedSec, isHandLost} = context;
  const buttons = listPauseButtons(context, 'player.pause.resume');
  if (EXERCISES[job.exerciseId].needsCalibration) {
    buttons.splice(1, 0, {
      label: t('calibration.repeat'),
      icon: 'resize',
      onSelect: player.start,
    });
  }
  const savingMessage = isLongEnough({durationSec: elapsedSec})
    ? t('player.pause.counts', {count: convertToMinutes(elapsedSec)})
    : t('player.pause.tooShort');
  return {
    picture: {
      name: isHandLost ? 'raised-hand' : 'hot-beverage',
      tone: 'primary',
      size: 104,
    },
    title: t(isHandLost ? 'handLost.title' : 'player.pause.title'),
    message: isHandLost ? t('handLost.message') : savingMessage,
    buttons,
  };
};

const describeRest = context => ({
  picture: {name: 'glowing-star', tone: 'warning'},
  title: context.t('player.round.title', {number: context.roundIndex}),
  message: context.t('player.round.message'),
  buttons: listPauseButtons(context, 'player.round.next'),
});

const describeBreak = context => ({
  picture: {name: 'hot-beverage', tone: 'primary'},
  title: context.t('break.title'),
  message: context.t('break.message'),
  buttons: listPauseButtons(context, 'player.pause.resume'),
});

const describeDelivery = ({t, delivery, isOffline}) => {
  const status = delivery === 'pending' && isOffline ? 'stored' : delivery;
  const tone = {
    pending: 'information',
    stored: 'warning',
    sent: 'success',
    refused: 'error',
  }[status];
  return {text: t(`result.delivery.${status}`), tone};
};

const describeResult = context => {
  const {t, job, result} = context;
  const buttons = listExitButtons(context);
  if (result.isPainful) {
    return {
      picture: {name: 'adhesive-bandage', tone: 'error'},
      title: t('player.summary.outcome.pain'),
      message: t('result.painMessage'),
      badges: [describeDelivery(context)],
      buttons,
    };
  }
  if (!isLongEnough(result)) {
    return {
      picture: {name: 'stopwatch', tone: 'primary'},
      title: t('stopped.title'),
      message: t('player.notSaved'),
      buttons,
    };
  }
  return {
    picture: {name: 'party-popper', tone: 'success'},
    title: t('player.summary.outcome.done'),
    message: t('result.message'),
    stats: [
      {value: formatClock(result.durationSec), label: t('result.time')},
      {
        value: String(result.metrics.repetitionCount),
        label: t(`exercises.${job.exerciseId}.count`),
      },
      {
        value: String(result.metrics.score),
        label: t('catalogue.metrics.score'),
      },
    ],
    badges: [describeDelivery(context)],
    buttons,
  };
};

const describeCancellation = context => ({
  picture: {name: 'raised-hand', tone: 'warning'},
  title: context.t('stopped.title'),
  message: context.t('stopped.message'),
  buttons: listExitButtons(context),
});

/** The dialog of each phase of the player, except playing. */
export const JOB_DIALOGS = {
  symbol: describeSymbol,
  instructions: describeInstructions,
  calibration: describeCalibration,
  countdown: describeCountdown,
  paused: describePause,
  resting: describeRest,
  break: describeBreak,
  finished: describeResult,
  cancelled: describeCancellation,
};
