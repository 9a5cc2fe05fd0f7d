import {memoryCards} from 'exercise-core';
import {useTranslation} from 'react-i18next';

import MemoryCard from './MemoryCard';
import {useMemoryCards} from './useMemoryCards';
import Badge from '../../../components/Badge';
import {useLayoutSize} from '../../../components/useLayoutSize';
import BoardLayout from '../../shared/BoardLayout';
import PhasePrompt from '../PhasePrompt';
import TileGrid from '../TileGrid';

const CARD_ASPECT_RATIO = 1.3;

const CARD_BACKS = [
  {tone: 'cognitive', icon: 'leaf'},
  {tone: 'primary', icon: 'diamond'},
  {tone: 'motor', icon: 'water'},
  {tone: 'speech', icon: 'flower'},
];

const FACES = [
  'red-apple',
  'teapot',
  'sunflower',
  'key',
  'umbrella',
  'bicycle',
  'guitar',
  'grapes',
  'banana',
  'carrot',
  'owl',
  'turtle',
  'elephant',
  'butterfly',
  'fish',
  'tulip',
  'cactus',
  'mushroom',
  'alarm-clock',
  'scissors',
  'camera',
  'sailboat',
  'automobile',
  'house-with-garden',
];

const MemoryCards = ({roundIndex, ...exerciseProps}) => {
  const {t} = useTranslation();
  const [area, onBoardLayout] = useLayoutSize();
  const {board, boardIndex, phase, turnCard} = useMemoryCards(
    exerciseProps,
    FACES,
  );
  const back = CARD_BACKS[roundIndex % CARD_BACKS.length];

  const renderCard = (index, size) => (
    <MemoryCard
      key={`${boardIndex}-${index}`}
      number={index + 1}
      face={board.cards[index]}
      back={back}
      size={size}
      isFaceUp={phase === 'preview' || memoryCards.isFaceUp(board, index)}
      isMatched={board.matchedIndexes.includes(index)}
      isPaused={exerciseProps.isPaused}
      onTap={() => turnCard(index)}
    />
  );

  const footer = (
    <Badge
      icon="copy"
      tone={phase === 'complete' ? 'success' : back.tone}
      label={t('cognitive.memoryCards.progress', {
        found: board.matchedIndexes.length / 2,
        total: board.cards.length / 2,
      })}
    />
  );

  return (
    <BoardLayout
      prompt={
        <PhasePrompt>{t(`cognitive.memoryCards.prompts.${phase}`)}</PhasePrompt>
      }
      footer={footer}
      onBoardLayout={onBoardLayout}>
      {area && (
        <TileGrid
          tileCount={board.cards.length}
          area={area}
          maxAspectRatio={CARD_ASPECT_RATIO}
          renderTile={renderCard}
        />
      )}
    </BoardLayout>
  );
};

export default MemoryCards;
