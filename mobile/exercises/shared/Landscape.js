import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '../../src/theme';

/** Soft hills in a `tone`, behind a task that fills its area. */
const Landscape = ({tone}) => {
  const {tones, radii} = useTheme();
  const {background, solid} = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {backgroundColor: background, borderRadius: radii.hero},
      ]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Path
          d="M0 78Q22 66 50 77T100 70V100H0Z"
          fill={solid}
          fillOpacity={0.1}
        />
        <Path
          d="M0 90Q28 80 56 89T100 85V100H0Z"
          fill={solid}
          fillOpacity={0.14}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

export default memo(Landscape);
