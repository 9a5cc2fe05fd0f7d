import {StyleSheet} from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {useThemedStyles} from '../../src/theme';
import TapTile from '../shared/TapTile';

/** A TapTile that looks like a button. With `isIconOnly` it is round and `label` is only spoken. */
const ActionTile = ({
  label,
  icon,
  isPrimary = false,
  isIconOnly = false,
  disabled = false,
  onTap,
}) => {
  const styles = useThemedStyles(createStyles);
  const color = isPrimary ? 'onPrimary' : 'primary';
  return (
    <TapTile
      label={label}
      disabled={disabled}
      onTap={onTap}
      style={[
        styles.tile,
        isPrimary && styles.primary,
        disabled && styles.disabled,
      ]}>
      <Icon name={icon} size={28} color={color} />
      {!isIconOnly && (
        <AppText
          variant="heading"
          color={color}
          align="center"
          style={styles.label}>
          {label}
        </AppText>
      )}
    </TapTile>
  );
};

const createStyles = ({colors, tones, controlHeight}) =>
  StyleSheet.create({
    tile: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      minWidth: controlHeight,
      minHeight: controlHeight,
      paddingHorizontal: 16,
      borderRadius: controlHeight / 2,
      backgroundColor: tones.primary.background,
    },
    primary: {backgroundColor: colors.primary},
    disabled: {opacity: 0.45},
    label: {flexShrink: 1},
  });

export default ActionTile;
