import {wordPictureMatching} from 'exercise-core';
import {useTranslation} from 'react-i18next';

import ChoiceGrid from './ChoiceGrid';
import {getSceneTone} from './scenes';
import {useDeck} from './useDeck';
import {useIsCompact} from './useIsCompact';
import WordCard from './WordCard';
import {useLayoutSize} from '../../components/useLayoutSize';
import {useServices} from '../../src/context/ServicesContext';
import BoardLayout from '../shared/BoardLayout';
import TaskPrompt from '../shared/TaskPrompt';
import {useActiveTimeout} from '../shared/useActiveTimeout';
import {useGameState} from '../shared/useGameState';
import {useNarration} from '../shared/useNarration';

const FEEDBACK_MS = 900;

const WordPictureMatching = props => {
  const {
    level,
    area,
    random,
    roundIndex,
    isPaused,
    getActiveMs,
    onInput,
    onResult,
    onRestPoint,
  } = props;
  const {t} = useTranslation();
  const {haptics} = useServices();
  const isCompact = useIsCompact(area);
  const deck = useDeck(wordPictureMatching, props);
  const [board, onBoardLayout] = useLayoutSize();

  const createTrial = () => {
    const word = deck.drawItem();
    return {
      word,
      pictures: wordPictureMatching.createChoices({level, random, word}),
      chosenPictures: [],
      startedAtMs: getActiveMs(),
      endsAtMs: null,
    };
  };
  const [trial, store] = useGameState(createTrial);
  const {word} = trial;
  const isMatched = trial.endsAtMs !== null;
  const speakText = useNarration(word.text, props);

  const speakWord = () => {
    onInput();
    speakText(word.text);
  };

  const choosePicture = picture => {
    onInput();
    const current = store.getState();
    if (current.endsAtMs !== null) {
      return;
    }
    const activeMs = getActiveMs();
    const isCorrect = picture === current.word.picture;
    onResult({
      isCorrect,
      isFirstChoice: current.chosenPictures.length === 0,
      responseMs: activeMs - current.startedAtMs,
    });
    store.setState({
      ...current,
      chosenPictures: [...current.chosenPictures, picture],
      endsAtMs: isCorrect ? activeMs + FEEDBACK_MS : null,
    });
    if (isCorrect) {
      haptics.playSuccess();
    }
  };

  useActiveTimeout({deadlineMs: trial.endsAtMs, isPaused, getActiveMs}, () => {
    store.setState(createTrial());
    onRestPoint();
  });

  return (
    <BoardLayout
      tone={getSceneTone(roundIndex)}
      onBoardLayout={onBoardLayout}
      prompt={
        <>
          {!isCompact && (
            <TaskPrompt>{t('speech.wordPictureMatching.prompt')}</TaskPrompt>
          )}
          <WordCard
            text={word.text}
            disabled={isPaused || isMatched}
            onListen={speakWord}
          />
        </>
      }>
      {board && (
        <ChoiceGrid
          key={word.text}
          board={board}
          pictures={trial.pictures}
          chosenPictures={trial.chosenPictures}
          matchedPicture={isMatched ? word.picture : null}
          isPaused={isPaused}
          onChoose={choosePicture}
        />
      )}
    </BoardLayout>
  );
};

export default WordPictureMatching;
