import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

import {useTheme} from '../src/theme';

const VISOR_PATH =
  'M33 32h34a13 13 0 0 1 13 13v11a13 13 0 0 1-13 13h-6c-6 0-6-8-11-8s-5 8-11 8h-6a13 13 0 0 1-13-13V45a13 13 0 0 1 13-13z';

/** A drawn headset on a tinted square, or on a circle. */
const HeadsetTile = ({tone = 'primary', size, isRound = false}) => {
  const {solid, background} = useTheme().tones[tone];
  const shape = {
    borderRadius: isRound ? size / 2 : size / 4,
    backgroundColor: background,
  };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect
          x={14}
          y={43}
          width={72}
          height={12}
          rx={5}
          fill={solid}
          opacity={0.5}
        />
        <Path d={VISOR_PATH} fill={solid} />
        <Rect
          x={29}
          y={38}
          width={19}
          height={4.5}
          rx={2.25}
          fill={background}
          opacity={0.6}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({tile: {overflow: 'hidden'}});

export default HeadsetTile;
