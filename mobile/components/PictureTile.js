import {StyleSheet, View} from 'react-native';

import Picture from './Picture';
import {useTheme} from '../src/theme';

/** A picture on a tinted square, or on a circle. */
const PictureTile = ({name, tone = 'primary', size, isRound = false}) => {
  const shape = {
    width: size,
    height: size,
    borderRadius: isRound ? size / 2 : size / 4,
    backgroundColor: useTheme().tones[tone].background,
  };
  return (
    <View style={[styles.tile, shape]}>
      <Picture name={name} size={Math.round(size * 0.62)} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});

export default PictureTile;
