import {createElement, createPicture} from './elements';

const PROBLEM_PICTURES = {
  insecure: 'locked',
  unsupported: 'light-bulb',
  loadFailed: 'cloud',
};

export const createProblemView = (t, problem) => [
  createPicture(PROBLEM_PICTURES[problem]),
  createElement('h1', {}, t(`problems.${problem}.title`)),
  createElement('p', {}, t(`problems.${problem}.message`)),
  createElement(
    'button',
    {className: 'primary action', onclick: () => location.reload()},
    t('problems.retry'),
  ),
];
