import {StyleSheet} from 'react-native';

import TapTile from './TapTile';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {useThemedStyles} from '../../src/theme';

const SINGLE_LINE_PROPS = {numberOfLines: 1, adjustsFontSizeToFit: true};

/**
 * A TapTile that looks like a Button. `variant` is primary, tonal or outline.
 * With `fill` it shares its row equally and keeps `label` on one line. With
 * `isIconOnly` it is round, and only a screen reader gets `label`.
 */
const PillButton = ({
  label,
  icon,
  variant = 'tonal',
  isSecondary = false,
  isIconOnly = false,
  fill = false,
  disabled = false,
  onTap,
}) => {
  const styles = useThemedStyles(createStyles);
  const color = variant === 'primary' ? 'onPrimary' : 'primary';

  return (
    <TapTile
      label={label}
      disabled={disabled}
      onTap={onTap}
      style={[
        styles.button,
        styles[variant],
        isSecondary && styles.secondary,
        fill && styles.fill,
        disabled && styles.disabled,
      ]}>
      <Icon name={icon} size={isSecondary ? 24 : 28} color={color} />
      {!isIconOnly && (
        <AppText
          variant={isSecondary ? 'label' : 'heading'}
          color={color}
          align="center"
          {...(fill && SINGLE_LINE_PROPS)}
          style={styles.label}>
          {label}
        </AppText>
      )}
    </TapTile>
  );
};

const createStyles = ({colors, tones, controlHeight, secondaryControlHeight}) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      minWidth: controlHeight,
      minHeight: controlHeight,
      paddingHorizontal: 16,
      borderRadius: controlHeight / 2,
    },
    primary: {backgroundColor: colors.primary},
    tonal: {backgroundColor: tones.primary.background},
    outline: {
      paddingHorizontal: 24,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    secondary: {
      minWidth: secondaryControlHeight,
      minHeight: secondaryControlHeight,
    },
    fill: {flex: 1, paddingHorizontal: 8},
    disabled: {opacity: 0.45},
    label: {flexShrink: 1},
  });

export default PillButton;
