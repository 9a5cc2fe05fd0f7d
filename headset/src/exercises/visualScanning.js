import {visualScanning} from 'exercise-core';
import {Group, Object3D} from 'three';

import {drawBoard} from './board';
import {createBurst} from './burst';
import {createMarkLayer, drawCheckMark} from './marks';
import {
  getStimulusPicture,
  getStimulusScene,
} from '../../../mobile/exercises/cognitive/stimulusScenes';
import {fillCircle, strokeCircle} from '../panels/drawing';
import {createPanel} from '../panels/panel';
import {drawPicture} from '../pictures';
import {colors, tones} from '../theme';

// About 85° wide. A measured reach would leave out the very side that is neglected.
const BOARD_BOUNDS = {
  width: 1320,
  height: 600,
  centerY: -0.13,
  distance: 0.54,
  metersPerDp: 0.00075,
};
const BOARD_PADDING_DP = 36;
const NEXT_BOARD_DELAY_MS = 1200;
const MISSED_TARGETS_DELAY_MS = 3500;

const createMarkLayers = (board, itemCount, tone) => ({
  found: createMarkLayer(board, itemCount, (context, circle) => {
    const {diameter} = circle;
    strokeCircle(context, {...circle, width: 9, color: tones.success.solid});
    drawCheckMark(context, {
      x: diameter * 0.83,
      y: diameter * 0.17,
      diameter: diameter * 0.33,
    });
  }),
  dismissed: createMarkLayer(board, itemCount, (context, circle) => {
    context.globalAlpha = 0.7;
    fillCircle(context, {...circle, color: tones[tone].background});
  }),
  missed: createMarkLayer(board, itemCount, (context, circle) =>
    strokeCircle(context, {...circle, width: 14, color: colors.accent}),
  ),
});

/** Returns the task of finding every target on a board so wide that the head has to turn. */
export const createVisualScanning = ({
  player,
  board,
  random,
  t,
  showPrompt,
  playFeedback,
  suppressTargets,
}) => {
  const {level, neglectSide} = player.job;
  const {itemCount, hasAnchorCue, searchTimeoutMs} =
    visualScanning.getLevelParameters(level);
  const scene = getStimulusScene(player.getState().roundIndex);
  const {tone} = scene;
  board.setBounds(BOARD_BOUNDS);
  const background = createPanel(board.area);
  const itemGroup = new Group();
  board.group.add(background.mesh, itemGroup);
  const marks = createMarkLayers(board, itemCount, tone);
  const burst = createBurst(board);
  let timer;
  let search;

  const startTimer = (durationMs, onTimeout) => {
    timer = {remainingMs: Math.round(durationMs), onTimeout};
  };

  const showText = key =>
    showPrompt({
      text: t(`exercises.visual-scanning.${key}`),
      picture: getStimulusPicture(scene, 'target'),
    });

  const endSearch = () => {
    const missedTargets = visualScanning.listMissedTargets(search);
    const isComplete = missedTargets.length === 0;
    board.targets = [];
    missedTargets.forEach(marks.missed.addMark);
    showText(isComplete ? 'complete' : 'missed');
    const delayMs = isComplete ? NEXT_BOARD_DELAY_MS : MISSED_TARGETS_DELAY_MS;
    startTimer(delayMs, () => {
      startSearch();
      player.offerRest();
    });
    player.recordResult({type: 'board', ...search});
  };

  const selectItem = (item, hand) => {
    search.selectedIds.push(item.id);
    player.recordResult({type: 'selection', item});
    if (item.kind !== 'target') {
      marks.dismissed.addMark(item);
      return;
    }
    marks.found.addMark(item);
    burst.showBurst(item);
    playFeedback('success', hand);
    startTimer(searchTimeoutMs, endSearch);
    if (visualScanning.listMissedTargets(search).length === 0) {
      endSearch();
    }
  };

  const createTarget = item => {
    const object = Object.assign(new Object3D(), {name: item.kind});
    object.position.set(item.x, item.y, 0);
    itemGroup.add(object);
    const onSelect = hand => {
      object.removeFromParent();
      board.targets = board.targets.filter(target => target.object !== object);
      selectItem(item, hand);
    };
    return {object, width: item.diameter, height: item.diameter, onSelect};
  };

  const drawItem = (context, item) => {
    const picture = getStimulusPicture(scene, item.kind, item.id);
    fillCircle(context, {...item, color: colors.surface});
    drawPicture(context, picture, {...item, size: item.diameter * 0.68});
  };

  const startSearch = () => {
    const area = {
      width: board.area.width - 2 * BOARD_PADDING_DP,
      height: board.area.height - 2 * BOARD_PADDING_DP,
    };
    const items = visualScanning
      .createItems({level, random, area})
      .map(item => ({
        ...item,
        x: item.x + BOARD_PADDING_DP,
        y: item.y + BOARD_PADDING_DP,
      }));
    search = {items, selectedIds: []};
    background.redraw(context => {
      const anchorSide = hasAnchorCue ? neglectSide : null;
      drawBoard(context, {area: board.area, tone, anchorSide});
      items.forEach(item => drawItem(context, item));
    });
    Object.values(marks).forEach(layer => layer.clearMarks());
    itemGroup.clear();
    board.targets = items.map(createTarget);
    suppressTargets();
    showText('search');
    startTimer(searchTimeoutMs, endSearch);
  };

  startSearch();

  return {
    update: deltaMs => {
      burst.update(deltaMs);
      timer.remainingMs -= deltaMs;
      if (timer.remainingMs <= 0) {
        timer.onTimeout();
      }
    },
  };
};
