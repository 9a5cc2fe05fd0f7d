import {StyleSheet, View} from 'react-native';

import ExerciseTile from '../../../components/ExerciseTile';
import HeadsetTile from '../../../components/HeadsetTile';
import {useTheme, useThemedStyles} from '../../../src/theme';

/** Replaces the video, which shows the tablet, for an exercise that runs only on a headset. */
const HeadsetPreview = ({exercise}) => {
  const styles = useThemedStyles(createStyles);
  const size = useTheme().isWide ? 360 : 210;
  return (
    <View style={styles.frame}>
      <View>
        <HeadsetTile size={size} />
        <View style={styles.exercise}>
          <ExerciseTile exercise={exercise} size={0.3 * size} />
        </View>
      </View>
    </View>
  );
};

const createStyles = ({radii, tones}) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      borderRadius: radii.hero,
      backgroundColor: tones.primary.background,
    },
    exercise: {
      position: 'absolute',
      top: '10%',
      right: 0,
    },
  });

export default HeadsetPreview;
