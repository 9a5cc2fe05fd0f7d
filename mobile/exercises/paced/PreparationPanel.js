import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import CountdownRing from './CountdownRing';
import SpokenPrompt from './SpokenPrompt';
import {PREPARATION_DURATION_MS} from './usePacedSets';
import AppText from '../../components/AppText';
import {Column} from '../../components/layout';
import {useServices} from '../../src/context/ServicesContext';
import {useActiveTimeout} from '../shared/useActiveTimeout';

/** Names the next set and its start position. */
const PreparationPanel = ({step, side, localeKey, clock, narration, onEnd}) => {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const {set, setIndex, startMs} = step;

  useActiveTimeout(
    {...clock, deadlineMs: startMs + PREPARATION_DURATION_MS},
    onEnd,
  );
  useEffect(() => {
    haptics.playHit();
  }, [haptics]);

  return (
    <Column gap={8} isCentered>
      <CountdownRing
        startMs={startMs}
        durationMs={PREPARATION_DURATION_MS}
        clock={clock}
      />
      <SpokenPrompt
        text={t(`${localeKey}.startPosition`, {context: side})}
        narration={narration}
      />
      <AppText color="secondaryText" align="center">
        {t('paced.setTitle', {
          number: setIndex + 1,
          movement: t(`paced.movements.${set.movement}.name`),
        })}
      </AppText>
    </Column>
  );
};

export default PreparationPanel;
