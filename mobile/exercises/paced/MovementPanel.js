import {getMarchingSide, getPacedPosition} from 'exercise-core';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import CountdownRing from './CountdownRing';
import Cue from './Cue';
import RepetitionCounter from './RepetitionCounter';
import {useServices} from '../../src/context/ServicesContext';
import {useActiveTimeout} from '../shared/useActiveTimeout';
import {useNarration} from '../shared/useNarration';

const PHASE_TONES = {
  move: 'primary',
  hold: 'warning',
  return: 'motor',
  relax: 'neutral',
};

const getCueKey = ({movement}, side, {phase, repetitionIndex}) => {
  // A step is too quick for two cues.
  if (movement === 'march') {
    return `paced.movements.march.${getMarchingSide(side, repetitionIndex)}`;
  }
  return phase === 'hold' || phase === 'relax'
    ? `paced.${phase}`
    : `paced.movements.${movement}.${phase}`;
};

/** Paces a set in words and haptics. It renders once per phase, not per frame. */
const MovementPanel = ({
  step: {set, startMs},
  side,
  clock,
  narration,
  onEnd,
}) => {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const [position, setPosition] = useState(() => getPacedPosition(set, 0));
  const {phase, phaseStartMs, phaseEndMs, repetitionIndex} = position;
  const cue = t(getCueKey(set, side, position));
  useNarration(cue, narration);

  useActiveTimeout({...clock, deadlineMs: startMs + phaseEndMs}, () => {
    // A timer may fire a little early, which must still end the phase.
    const elapsedMs = Math.max(phaseEndMs, clock.getActiveMs() - startMs);
    if (elapsedMs < set.durationMs) {
      setPosition(getPacedPosition(set, elapsedMs));
    } else {
      haptics.playSuccess();
      onEnd();
    }
  });

  useEffect(() => {
    if (phase === 'move' || phase === 'return') {
      haptics.playHit();
    }
  }, [haptics, phase]);

  return (
    <>
      <Cue text={cue} tone={PHASE_TONES[phase]}>
        {phase === 'hold' && (
          <CountdownRing
            key={phaseStartMs}
            startMs={startMs + phaseStartMs}
            durationMs={phaseEndMs - phaseStartMs}
            clock={clock}
            isInline
            tone={PHASE_TONES.hold}
          />
        )}
      </Cue>
      <RepetitionCounter
        repetitionIndex={repetitionIndex}
        repetitionCount={set.repetitionCount}
      />
    </>
  );
};

export default MovementPanel;
