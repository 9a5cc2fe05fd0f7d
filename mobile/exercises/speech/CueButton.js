import {StyleSheet} from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {useThemedStyles} from '../../src/theme';
import TapTile from '../shared/TapTile';

/** A tonal pill that works while a palm rests on the screen, which Button does not. */
const CueButton = ({icon, label, isIconOnly = false, disabled, onTap}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <TapTile
      label={label}
      disabled={disabled}
      onTap={onTap}
      style={[
        styles.button,
        !isIconOnly && styles.labelled,
        disabled && styles.disabled,
      ]}>
      <Icon name={icon} size={24} color="primary" />
      {!isIconOnly && (
        <AppText
          variant="label"
          color="primary"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.label}>
          {label}
        </AppText>
      )}
    </TapTile>
  );
};

const createStyles = ({tones, radii, secondaryControlHeight}) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      minWidth: secondaryControlHeight,
      height: secondaryControlHeight,
      borderRadius: radii.full,
      backgroundColor: tones.primary.background,
    },
    labelled: {flex: 1, paddingHorizontal: 8},
    label: {flexShrink: 1},
    disabled: {opacity: 0.45},
  });

export default CueButton;
