import {StyleSheet} from 'react-native';

import PopIn from './PopIn';
import Icon from '../../components/Icon';
import {useTheme} from '../../src/theme';

const MIN_SIZE_DP = 18;
const SIZE_SHARE_OF_PARENT = 0.22;

/** Marks a success in its parent's top right corner, so that colour is not the only cue. */
const CheckMark = ({parentSize, inset = 0}) => {
  const {tones} = useTheme();
  const size = Math.max(MIN_SIZE_DP, parentSize * SIZE_SHARE_OF_PARENT);
  const markStyle = {
    top: inset,
    right: inset,
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: tones.success.foreground,
  };
  return (
    <PopIn style={[styles.mark, markStyle]}>
      <Icon name="checkmark" size={size * 0.75} color="surface" />
    </PopIn>
  );
};

const styles = StyleSheet.create({
  mark: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});

export default CheckMark;
