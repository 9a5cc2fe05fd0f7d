import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import CountdownRing from './CountdownRing';
import SpokenPrompt from './SpokenPrompt';
import {Column} from '../../components/layout';
import PillButton from '../shared/PillButton';
import {useActiveTimeout} from '../shared/useActiveTimeout';

// The skip button replaces the confirmation button, where a slow second tap may land.
const MIN_REST_DURATION_MS = 3000;

const RestPanel = ({
  step: {setIndex, startMs},
  durationMs,
  clock,
  narration,
  onEnd,
}) => {
  const {t} = useTranslation();
  const [canSkip, setCanSkip] = useState(false);

  useActiveTimeout({...clock, deadlineMs: startMs + MIN_REST_DURATION_MS}, () =>
    setCanSkip(true),
  );
  useActiveTimeout({...clock, deadlineMs: startMs + durationMs}, onEnd);

  return (
    <>
      <Column gap={8} isCentered>
        <CountdownRing
          startMs={startMs}
          durationMs={durationMs}
          clock={clock}
          tone="motor"
        />
        <SpokenPrompt
          text={t('paced.rest.message', {number: setIndex + 1})}
          narration={narration}
        />
      </Column>
      <PillButton
        icon="play"
        label={t('paced.rest.skip')}
        disabled={!canSkip}
        onTap={onEnd}
      />
    </>
  );
};

export default RestPanel;
