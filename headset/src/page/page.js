import './page.css';

import {applyTheme} from './applyTheme';
import {createElement} from './elements';
import logoUrl from './logo.svg';
import {createPairingView} from './pairingView';
import {createProblemView} from './problemView';
import {createStartView} from './startView';
import {getDeviceLanguage, getTranslator} from '../locales';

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
