import {useTranslation} from 'react-i18next';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import {Column, Spacer} from '../../../components/layout';
import PictureTile from '../../../components/PictureTile';
import ProgressRing from '../../../components/ProgressRing';
import Screen from '../../../components/Screen';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {useAutomaticSpeech} from '../../../src/hooks/useSpeech';
import {useTheme} from '../../../src/theme';
import {convertToMinutes, isLongEnough} from '../../../src/therapy/sessions';

const PauseView = ({assignment, player}) => {
  const {t} = useTranslation();
  const {isShort, isCramped, textScale} = useTheme();
  const progress = player.getProgress();
  const doneMinutes = convertToMinutes(progress.durationSec);
  useAutomaticSpeech(
    t('player.pause.spoken'),
    assignment.profile.aphasiaSupport,
  );
  useAnnouncement(t('player.pause.title'));

  const footer = (
    <>
      <Button
        icon="play"
        label={t('player.pause.resume')}
        onPress={player.resume}
      />
      <Button
        variant="tonal"
        icon="flag"
        label={t('player.pause.stop')}
        onPress={() => player.finish()}
      />
      <Button
        variant="dangerTonal"
        icon="bandage"
        label={t('player.pause.hurts')}
        onPress={() => player.finish({isPainful: true})}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Spacer />
      <Column isCentered>
        {isCramped ? (
          <PictureTile name="hot-beverage" size={96} isRound />
        ) : (
          <ProgressRing
            progress={progress.durationSec / assignment.durationSec}
            size={(isShort ? 176 : 200) * textScale}
            thickness={16}>
            <AppText variant="display">{doneMinutes}</AppText>
            <AppText variant="caption" color="secondaryText">
              {t('player.pause.ofMinutes', {
                minutes: convertToMinutes(assignment.durationSec),
              })}
            </AppText>
          </ProgressRing>
        )}
        <AppText variant="title" role="heading" align="center">
          {t('player.pause.title')}
        </AppText>
        <AppText color="secondaryText" align="center">
          {isLongEnough(progress)
            ? t('player.pause.counts', {count: doneMinutes})
            : t('player.pause.tooShort')}
        </AppText>
      </Column>
      <Spacer />
    </Screen>
  );
};

export default PauseView;
