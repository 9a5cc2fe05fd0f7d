/**
 * Selects the target that a pointer rests on. `progress` runs from 0 to 1. A
 * target is selected once, until the pointer leaves it and comes back.
 */
export const createDwell = () => {
  const dwell = {target: null, progress: 0, isArmed: false};
  let isSuppressed = false;

  /** Returns whether `target` is selected in this frame. */
  dwell.advance = (target, deltaMs, holdMs) => {
    let isSelected = false;
    if (target !== dwell.target) {
      dwell.target = target;
      dwell.progress = 0;
      dwell.isArmed = target !== null && !isSuppressed;
    } else if (dwell.isArmed) {
      dwell.progress += deltaMs / holdMs;
      isSelected = dwell.progress >= 1;
    }
    isSuppressed = false;
    if (isSelected) {
      dwell.progress = 0;
      dwell.isArmed = false;
    }
    return isSelected;
  };

  /** Ignores a target that is new in the next frame, since it appeared under a resting pointer. */
  dwell.suppressTarget = () => {
    isSuppressed = true;
  };

  return dwell;
};
