import {getTrainedSide} from 'exercise-core';

import ConfirmationPanel from './ConfirmationPanel';
import CooldownPanel from './CooldownPanel';
import FigureStage from './figure/FigureStage';
import {useSampleIndex} from './figure/useSampleIndex';
import MovementPanel from './MovementPanel';
import PreparationPanel from './PreparationPanel';
import RestPanel from './RestPanel';
import StageLayout from './StageLayout';
import {usePacedSets} from './usePacedSets';

const SCENE_TONES = ['primary', 'motor', 'cognitive', 'speech', 'success'];

/** The figure beside the panel of the current step. */
const PacedSets = ({rules, localeKey, narration, ...exerciseProps}) => {
  const {level, profile, area, isPaused, getActiveMs, onInput} = exerciseProps;
  const parameters = rules.getLevelParameters(level);
  const {step, startMovement, endMovement, confirmSet, startNextSet} =
    usePacedSets(parameters, exerciseProps);
  const clock = {isPaused, getActiveMs};
  const sampleIndex = useSampleIndex(step, clock);
  const side = getTrainedSide(profile.affectedSide, step.setIndex);
  const panelProps = {step, side, clock, narration};

  const stage = (
    <FigureStage
      movement={step.set.movement}
      side={side}
      tone={SCENE_TONES[step.setIndex % SCENE_TONES.length]}
      sampleIndex={sampleIndex}
    />
  );

  return (
    <StageLayout area={area} stage={stage}>
      {step.name === 'preparation' && (
        <PreparationPanel
          {...panelProps}
          localeKey={localeKey}
          onEnd={startMovement}
        />
      )}
      {step.name === 'movement' && (
        <MovementPanel {...panelProps} onEnd={endMovement} />
      )}
      {step.name === 'confirmation' && (
        <ConfirmationPanel
          {...panelProps}
          onInput={onInput}
          onConfirm={confirmSet}
        />
      )}
      {step.name === 'rest' && (
        <RestPanel
          {...panelProps}
          durationMs={parameters.restMs}
          onEnd={startNextSet}
        />
      )}
      {step.name === 'cooldown' && <CooldownPanel narration={narration} />}
    </StageLayout>
  );
};

export default PacedSets;
