import {
  createAlert,
  createElement,
  createIcon,
  createPicture,
} from './elements';

export const createStartView = (t, {label, clinicName}, viewer) => {
  const alert = createAlert();
  const startSession = async () => {
    alert.textContent = '';
    startButton.disabled = true;
    try {
      await viewer.enterSession();
    } catch (error) {
      console.error('enterSession failed.', error);
      alert.textContent = t('start.failed');
    }
    startButton.disabled = false;
  };
  const startButton = createElement(
    'button',
    {className: 'primary action', disabled: !viewer, onclick: startSession},
    ...(viewer
      ? [createIcon('play'), t('start.action')]
      : [t('start.loading')]),
  );
  return [
    createPicture('chair'),
    createElement('h1', {}, label),
    createElement('p', {}, t('start.paired', {clinicName})),
    alert,
    startButton,
  ];
};
