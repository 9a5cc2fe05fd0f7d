import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ExerciseTile from '../../../components/ExerciseTile';
import Icon from '../../../components/Icon';
import {Column} from '../../../components/layout';
import Touchable from '../../../components/Touchable';
import {useServices} from '../../../src/context/ServicesContext';
import {useVideo} from '../../../src/hooks/videos';
import {useThemedStyles} from '../../../src/theme';

const ASPECT_RATIO = 4 / 3;
const CONNECTION_ERROR_CODES = ['unreachable', 'timeout'];

const getMessageKey = error => {
  if (!error) {
    return 'video.loading';
  }
  return CONNECTION_ERROR_CODES.includes(error.code)
    ? 'video.offline'
    : 'video.unavailable';
};

const MissingVideo = ({exercise, error, onRetry}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Column gap={8} isCentered style={styles.placeholder}>
      <ExerciseTile exercise={exercise} size={80} />
      <AppText color="secondaryText" align="center" aria-live="polite">
        {t(getMessageKey(error))}
      </AppText>
      {error && (
        <Button
          variant="text"
          icon="refresh"
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
    </Column>
  );
};

const VideoPlayer = ({uri, onError}) => {
  const {t} = useTranslation();
  const {Video} = useServices();
  const styles = useThemedStyles(createStyles);
  const [isPaused, setIsPaused] = useState(useReducedMotion());

  return (
    <Touchable
      aria-label={t(isPaused ? 'video.play' : 'video.pause')}
      onPress={() => setIsPaused(!isPaused)}
      style={styles.player}>
      <View style={styles.video}>
        <Video uri={uri} isPaused={isPaused} onError={onError} />
      </View>
      <View style={styles.indicator}>
        <Icon name={isPaused ? 'play' : 'pause'} color="primary" />
      </View>
    </Touchable>
  );
};

/** The looping video of a catalogue `exercise`, or the reason why it is missing. */
const InstructionVideo = ({exercise, affectedSide}) => {
  const styles = useThemedStyles(createStyles);
  const {uri, error, retryVideo, discardVideo} = useVideo(
    exercise,
    affectedSide,
  );
  return (
    <View style={styles.frame}>
      {uri ? (
        <VideoPlayer uri={uri} onError={discardVideo} />
      ) : (
        <MissingVideo exercise={exercise} error={error} onRetry={retryVideo} />
      )}
    </View>
  );
};

const createStyles = ({colors, radii, neglectSide, startAlignment}) =>
  StyleSheet.create({
    frame: {
      width: '100%',
      maxWidth: neglectSide ? 392 : 640,
      alignSelf: neglectSide ? startAlignment : 'center',
      overflow: 'hidden',
      borderRadius: radii.hero,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    placeholder: {minHeight: 240, justifyContent: 'center', padding: 16},
    player: {
      aspectRatio: ASPECT_RATIO,
      justifyContent: 'flex-end',
      alignItems: neglectSide === 'right' ? 'flex-start' : 'flex-end',
    },
    video: {position: 'absolute', inset: 0, pointerEvents: 'none'},
    indicator: {
      margin: 10,
      padding: 11,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
    },
  });

export default InstructionVideo;
