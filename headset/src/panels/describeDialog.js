import {JOB_DIALOGS} from './jobDialogs';
import {getDeviceLanguage, getTranslator} from '../locales';

const describeRevoked = (t, onExit) => ({
  picture: {name: 'locked', tone: 'warning'},
  title: t('revoked.title'),
  message: t('revoked.message'),
  buttons: [{label: t('revoked.exit'), icon: 'close', onSelect: onExit}],
});

const describeOffline = t => ({
  picture: {name: 'cloud', tone: 'warning'},
  title: t('offline.title'),
  message: t('offline.message'),
});

const describeIdle = (t, {label, clinicName}) => ({
  picture: {name: 'potted-plant', tone: 'primary'},
  title: t('idle.title'),
  message: t('idle.message'),
  caption: `${label} · ${clinicName}`,
});

/** Returns the dialog for the client's state as plain data, or null during an exercise. */
export const describeDialog = ({
  pairing,
  isOffline,
  player,
  delivery,
  onExit,
}) => {
  if (player) {
    const {job} = player;
    const state = player.getState();
    const t = getTranslator(job.language);
    const dialog = JOB_DIALOGS[state.phase]?.({
      ...state,
      t,
      job,
      player,
      delivery,
      isOffline,
    });
    return dialog ? {...dialog, neglectSide: job.neglectSide} : null;
  }
  const t = getTranslator(getDeviceLanguage());
  if (!pairing) {
    return describeRevoked(t, onExit);
  }
  return isOffline ? describeOffline(t) : describeIdle(t, pairing);
};
