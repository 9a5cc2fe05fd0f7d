import {StyleSheet} from 'react-native';

import Icon from './Icon';
import Touchable from './Touchable';
import {useTheme, useThemedStyles} from '../src/theme';

/** A round button. `variant` is outline, tonal or plain. */
const IconButton = ({icon, label, variant = 'outline', disabled, onPress}) => {
  const {isPatient} = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[variant], disabled && styles.disabled]}>
      <Icon
        name={icon}
        size={isPatient ? 26 : 22}
        color={variant === 'tonal' ? 'primary' : 'text'}
      />
    </Touchable>
  );
};

const createStyles = ({colors, tones, radii, secondaryControlHeight}) =>
  StyleSheet.create({
    button: {
      width: secondaryControlHeight,
      height: secondaryControlHeight,
      borderRadius: radii.full,
      alignItems: 'center',
      justifyContent: 'center',
    },
    outline: {
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.divider,
    },
    tonal: {backgroundColor: tones.primary.background},
    disabled: {opacity: 0.4},
  });

export default IconButton;
