import {memoryCards} from 'exercise-core';

import {useServices} from '../../../src/context/ServicesContext';
import {useActiveTimeout} from '../../shared/useActiveTimeout';
import {useGameState} from '../../shared/useGameState';

const MISMATCH_DURATION_MS = 1600;
const SUCCESS_DURATION_MS = 1400;

/** Runs the boards of memory-cards. `phase` is preview, play or complete. */
export const useMemoryCards = (
  {level, random, isPaused, getActiveMs, onInput, onResult, onRestPoint},
  faces,
) => {
  const {haptics} = useServices();

  const createGame = boardIndex => ({
    boardIndex,
    board: memoryCards.createBoard({level, random, faces}),
    phase: 'preview',
    deadlineMs: getActiveMs() + memoryCards.getLevelParameters(level).previewMs,
  });
  const [game, store] = useGameState(() => createGame(0));

  const updateGame = ({board, phase, durationMs}) =>
    store.setState({
      ...store.getState(),
      board,
      phase,
      deadlineMs: durationMs ? getActiveMs() + durationMs : null,
    });

  useActiveTimeout({deadlineMs: game.deadlineMs, isPaused, getActiveMs}, () => {
    const {board, boardIndex, phase} = store.getState();
    if (phase === 'complete') {
      store.setState(createGame(boardIndex + 1));
      onRestPoint();
    } else {
      updateGame({board: memoryCards.hideMismatch(board), phase: 'play'});
    }
  });

  const turnCard = index => {
    const current = store.getState();
    if (memoryCards.isFaceUp(current.board, index)) {
      return;
    }
    onInput();
    const {board, result} = memoryCards.turnCard(current.board, index);
    if (result) {
      onResult(result);
    }
    if (result?.isLastPair) {
      haptics.playSuccess();
      updateGame({board, phase: 'complete', durationMs: SUCCESS_DURATION_MS});
    } else if (result?.isMatch) {
      haptics.playHit();
      updateGame({board, phase: 'play'});
    } else {
      const durationMs = result ? MISMATCH_DURATION_MS : null;
      updateGame({board, phase: 'play', durationMs});
    }
  };

  return {...game, turnCard};
};
