import {useState} from 'react';

import AppText from '../../components/AppText';
import ProgressRing from '../../components/ProgressRing';
import {useTheme} from '../../src/theme';
import {useActiveTimeout} from '../shared/useActiveTimeout';

const INLINE_SIZE_DP = 56;
const PHONE_SIZE_DP = 64;
const TABLET_SIZE_DP = 140;

/**
 * The seconds left of `durationMs` from the active time `startMs`. With
 * `isInline` it fits beside a line of text.
 */
const CountdownRing = ({
  startMs,
  durationMs,
  clock,
  isInline = false,
  tone = 'primary',
}) => {
  const {tones, isTablet} = useTheme();
  const standaloneSize = isTablet ? TABLET_SIZE_DP : PHONE_SIZE_DP;
  const size = isInline ? INLINE_SIZE_DP : standaloneSize;
  const endMs = startMs + durationMs;
  const getRemainingSec = () => Math.ceil((endMs - clock.getActiveMs()) / 1000);
  const [remainingSec, setRemainingSec] = useState(durationMs / 1000);

  const deadlineMs =
    remainingSec > 1 ? endMs - 1000 * (remainingSec - 1) : null;
  // A timer may fire a little early, so each tick advances by at least a second.
  useActiveTimeout({...clock, deadlineMs}, () =>
    setRemainingSec(Math.max(1, Math.min(remainingSec - 1, getRemainingSec()))),
  );

  return (
    <ProgressRing
      progress={(1000 * remainingSec) / durationMs}
      size={size}
      thickness={size / 10}
      color={tones[tone].solid}>
      <AppText
        variant="title"
        color={tone}
        allowFontScaling={false}
        style={{fontSize: 0.42 * size, lineHeight: 0.56 * size}}>
        {remainingSec}
      </AppText>
    </ProgressRing>
  );
};

export default CountdownRing;
