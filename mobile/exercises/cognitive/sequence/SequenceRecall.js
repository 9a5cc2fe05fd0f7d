import {sequenceRecall} from 'exercise-core';
import {useTranslation} from 'react-i18next';

import LightTile from './LightTile';
import StepDots from './StepDots';
import {useSequenceRecall} from './useSequenceRecall';
import {useLayoutSize} from '../../../components/useLayoutSize';
import BoardLayout from '../../shared/BoardLayout';
import PhasePrompt from '../PhasePrompt';
import TileGrid from '../TileGrid';

const TILE_ASPECT_RATIO = 1.2;

// All tiles look alike, so that the patient remembers positions and not names.
const SCENES = [
  {tone: 'cognitive', icon: 'bulb-outline', picture: 'light-bulb'},
  {tone: 'primary', icon: 'star-outline', picture: 'glowing-star'},
  {tone: 'motor', icon: 'sunny-outline', picture: 'sun'},
  {tone: 'speech', icon: 'notifications-outline', picture: 'bell'},
];

const SequenceRecall = ({roundIndex, ...exerciseProps}) => {
  const {t} = useTranslation();
  const [area, onBoardLayout] = useLayoutSize();
  const {phase, sequence, answer, shownCount, litIndex, selectTile} =
    useSequenceRecall(exerciseProps);
  const {tileCount} = sequenceRecall.getLevelParameters(exerciseProps.level);
  const scene = SCENES[roundIndex % SCENES.length];
  const isAnswered = phase === 'correct' || phase === 'wrong';
  const filledCounts = {
    watch: shownCount,
    recall: answer.length,
    wrong: answer.length,
    correct: sequence.length,
  };

  const renderTile = (index, size) => (
    <LightTile
      key={index}
      number={index + 1}
      scene={scene}
      size={size}
      phase={phase}
      isLit={index === litIndex}
      stepNumber={
        isAnswered && sequence.includes(index)
          ? sequence.indexOf(index) + 1
          : null
      }
      onTap={() => selectTile(index)}
    />
  );

  const footer = (
    <StepDots
      phase={phase}
      tone={phase === 'correct' ? 'success' : scene.tone}
      stepCount={sequence.length}
      filledCount={filledCounts[phase]}
    />
  );

  return (
    <BoardLayout
      prompt={
        <PhasePrompt>
          {t(`cognitive.sequenceRecall.prompts.${phase}`)}
        </PhasePrompt>
      }
      footer={footer}
      onBoardLayout={onBoardLayout}>
      {area && (
        <TileGrid
          tileCount={tileCount}
          area={area}
          maxAspectRatio={TILE_ASPECT_RATIO}
          renderTile={renderTile}
        />
      )}
    </BoardLayout>
  );
};

export default SequenceRecall;
