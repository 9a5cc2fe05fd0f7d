import {ICON_PATHS} from '../icons';
import {getPictureUrl} from '../pictures';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

/** A string among `children` becomes text, never markup. */
export const createElement = (tagName, properties, ...children) => {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
};

export const createIcon = name => {
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  const path = document.createElementNS(SVG_NAMESPACE, 'path');
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.ariaHidden = 'true';
  path.setAttribute('d', ICON_PATHS[name]);
  icon.append(path);
  return icon;
};

export const createPicture = name =>
  createElement('img', {
    className: 'picture',
    alt: '',
    src: getPictureUrl(name),
  });

/** The alert is hidden while it has no text. */
export const createAlert = (text = '') =>
  createElement('p', {className: 'alert', role: 'alert'}, text);
