import './page.css';

import {
  createAlert,
  createElement,
  createIcon,
  createPicture,
} from './elements';
import logoUrl from './logo.svg';
import {createPairingView} from './pairingView';
import {
  darkColors,
  darkTones,
  lightColors,
  lightTones,
} from '../../../mobile/src/theme/colors';
import {getDeviceLanguage, getTranslator} from '../locales';

const PROBLEM_PICTURES = {
  insecure: 'locked',
  unsupported: 'light-bulb',
  loadFailed: 'cloud',
};

const applyTheme = () => {
  const isDark = matchMedia('(prefers-color-scheme: dark)').matches;
  const {primary, error} = isDark ? darkTones : lightTones;
  Object.entries({
    ...(isDark ? darkColors : lightColors),
    tint: primary.background,
    onTint: primary.foreground,
    error: error.background,
    onError: error.foreground,
  }).forEach(([name, color]) =>
    document.documentElement.style.setProperty(`--${name}`, color),
  );
};

const createProblemView = (t, problem) => [
  createPicture(PROBLEM_PICTURES[problem]),
  createElement('h1', {}, t(`problems.${problem}.title`)),
  createElement('p', {}, t(`problems.${problem}.message`)),
  createElement(
    'button',
    {className: 'primary action', onclick: () => location.reload()},
    t('problems.retry'),
  ),
];

const createStartView = (t, {label, clinicName}, viewer) => {
  const alert = createAlert();
  const startSession = async () => {
    alert.textContent = '';
    startButton.disabled = true;
    try {
      await viewer.enterSession();
    } catch (error) {
      alert.textContent = t('start.failed', {reason: error.name});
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

/** The flat page that the headset's browser shows outside the immersive session. */
export const createPage = client => {
  const language = getDeviceLanguage();
  const t = getTranslator(language);
  const heading = createElement('h2');
  const steps = createElement('ol');
  const content = createElement('main');
  let problem = null;
  let viewer = null;
  let shownViewName = null;

  const getViewName = () => {
    if (problem) {
      return problem;
    }
    if (!client.getState().pairing) {
      return 'pairing';
    }
    return viewer ? 'start' : 'loading';
  };

  const createView = () => {
    const {pairing, isRevoked} = client.getState();
    if (problem) {
      return createProblemView(t, problem);
    }
    return pairing
      ? createStartView(t, pairing, viewer)
      : createPairingView({t, isRevoked, onSubmit: client.pairHeadset});
  };

  const renderPage = () => {
    if (getViewName() === shownViewName) {
      return;
    }
    shownViewName = getViewName();
    const guideKey = client.getState().pairing ? 'start' : 'pairing';
    heading.textContent = t(`${guideKey}.heading`);
    steps.replaceChildren(
      ...t(`${guideKey}.steps`, {returnObjects: true}).map(step =>
        createElement('li', {}, step),
      ),
    );
    content.replaceChildren(...createView());
  };

  applyTheme();
  document.documentElement.lang = language;
  const brand = createElement(
    'header',
    {},
    createElement('img', {alt: '', src: logoUrl}),
    'Mendway',
  );
  document.body.append(
    createElement(
      'div',
      {className: 'card'},
      createElement('aside', {}, brand, heading, steps),
      content,
    ),
  );
  client.subscribe(renderPage);
  renderPage();

  return {
    /** `name` is insecure, unsupported or loadFailed. */
    showProblem: name => {
      problem = name;
      renderPage();
    },
    setViewer: loadedViewer => {
      viewer = loadedViewer;
      renderPage();
    },
  };
};
