import {StyleSheet} from 'react-native';

import Icon from './Icon';
import Touchable from './Touchable';

const Checkbox = ({label, isChecked, onPress}) => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={isChecked}
    onPress={onPress}
    style={styles.target}>
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      size={26}
      color={isChecked ? 'link' : 'outline'}
    />
  </Touchable>
);

const styles = StyleSheet.create({
  target: {
    width: 48,
    height: 48,
    marginHorizontal: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default Checkbox;
