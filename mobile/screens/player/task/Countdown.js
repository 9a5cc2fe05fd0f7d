import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../../components/AppText';
import {Column} from '../../../components/layout';
import ProgressRing from '../../../components/ProgressRing';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {useTheme} from '../../../src/theme';

const COUNTDOWN_SEC = 3;

const Countdown = ({onEnd}) => {
  const {t} = useTranslation();
  const {isShort} = useTheme();
  const [remainingSec, setRemainingSec] = useState(COUNTDOWN_SEC);
  const handleEnd = useEffectEvent(onEnd);
  useAnnouncement(t('player.getReady'));

  useEffect(() => {
    const tickTimer = setInterval(
      () => setRemainingSec(seconds => Math.max(1, seconds - 1)),
      1000,
    );
    const endTimer = setTimeout(() => handleEnd(), COUNTDOWN_SEC * 1000);
    return () => {
      clearInterval(tickTimer);
      clearTimeout(endTimer);
    };
  }, []);

  return (
    <Column gap={24} fill isCentered style={styles.container}>
      <ProgressRing
        progress={remainingSec / COUNTDOWN_SEC}
        size={isShort ? 140 : 200}
        thickness={16}>
        <AppText variant="display">{remainingSec}</AppText>
      </ProgressRing>
      <AppText variant="title" align="center">
        {t('player.getReady')}
      </AppText>
    </Column>
  );
};

const styles = StyleSheet.create({container: {justifyContent: 'center'}});

export default Countdown;
