import {mirrorTherapy, reachAndDrag, visualScanning} from 'exercise-core';

import {OPPOSITE_SIDES} from '../../../mobile/src/therapy/bodySide';

/** `workingSides` maps the affected side to the hand that plays. Without an entry, either hand does. */
export const EXERCISES = {
  'reach-and-drag': {
    rules: reachAndDrag,
    picture: 'basket',
    tone: 'motor',
    workingSides: {left: 'left', right: 'right'},
    needsCalibration: true,
  },
  'visual-scanning': {
    rules: visualScanning,
    picture: 'magnifying-glass-tilted-left',
    tone: 'cognitive',
    workingSides: {},
  },
  'mirror-therapy': {
    rules: mirrorTherapy,
    picture: 'mirror',
    tone: 'motor',
    workingSides: {...OPPOSITE_SIDES, both: 'right'},
  },
};

/** Returns left, right or either. */
export const getWorkingSide = ({exerciseId, affectedSide}) =>
  EXERCISES[exerciseId].workingSides[affectedSide] ?? 'either';
