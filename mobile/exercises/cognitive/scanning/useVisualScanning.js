import {visualScanning} from 'exercise-core';
import {useEffect, useEffectEvent} from 'react';

import {useServices} from '../../../src/context/ServicesContext';
import {useActiveTimeout} from '../../shared/useActiveTimeout';
import {useGameState} from '../../shared/useGameState';

const SUCCESS_DURATION_MS = 1000;
const OMISSION_REVIEW_DURATION_MS = 3000;

const EMPTY_BOARD = {
  boardIndex: 0,
  items: [],
  selectedIds: [],
  isOver: true,
  deadlineMs: null,
};

/** Runs the boards of visual-scanning. They start once `area` is measured. */
export const useVisualScanning = ({
  level,
  area,
  random,
  isPaused,
  getActiveMs,
  onInput,
  onResult,
  onRestPoint,
}) => {
  const {haptics} = useServices();
  const {searchTimeoutMs} = visualScanning.getLevelParameters(level);
  const [board, store] = useGameState(() => EMPTY_BOARD);

  const updateBoard = changes =>
    store.setState({...store.getState(), ...changes});

  const startBoard = () =>
    store.setState({
      boardIndex: store.getState().boardIndex + 1,
      items: visualScanning.createItems({level, random, area}),
      selectedIds: [],
      isOver: false,
      deadlineMs: getActiveMs() + searchTimeoutMs,
    });

  const handleAreaChange = useEffectEvent(startBoard);
  useEffect(() => {
    if (area) {
      handleAreaChange();
    }
  }, [area]);

  const isCleared = () =>
    visualScanning.listMissedTargets(store.getState()).length === 0;

  const endBoard = () => {
    const {items, selectedIds, isOver} = store.getState();
    if (isOver) {
      return;
    }
    onResult({type: 'board', items, selectedIds});
    const durationMs = isCleared()
      ? SUCCESS_DURATION_MS
      : OMISSION_REVIEW_DURATION_MS;
    updateBoard({isOver: true, deadlineMs: getActiveMs() + durationMs});
  };

  useActiveTimeout(
    {deadlineMs: board.deadlineMs, isPaused, getActiveMs},
    () => {
      if (board.isOver) {
        startBoard();
        onRestPoint();
      } else {
        endBoard();
      }
    },
  );

  const selectItem = item => {
    const {selectedIds, isOver} = store.getState();
    if (isOver || selectedIds.includes(item.id)) {
      return;
    }
    onInput();
    onResult({type: 'selection', item});
    updateBoard({selectedIds: [...selectedIds, item.id]});
    if (isCleared()) {
      haptics.playSuccess();
      endBoard();
    } else if (item.kind === 'target') {
      haptics.playHit();
      updateBoard({deadlineMs: getActiveMs() + searchTimeoutMs});
    }
  };

  return {...board, selectItem, endBoard};
};
