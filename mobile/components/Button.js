import {ActivityIndicator, StyleSheet} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import {useTheme, useThemedStyles} from '../src/theme';

const LABEL_COLORS = {
  primary: 'onPrimary',
  tonal: 'primary',
  outline: 'text',
  text: 'link',
  hero: 'heroButtonText',
  danger: 'surface',
  dangerTonal: 'error',
};

/** A pill button. `variant` is a key of LABEL_COLORS. */
const Button = ({
  label,
  icon,
  trailingIcon,
  variant = 'primary',
  isSecondary = variant === 'text',
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const theme = useTheme();
  const styles = useThemedStyles(createStyles);
  const color = LABEL_COLORS[variant];
  const iconSize = theme.isPatient ? 24 : 19;
  const hasLargeLabel = theme.isPatient && !isSecondary && !theme.isCramped;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      {...touchableProps}
      style={[
        styles.button,
        styles[variant],
        isSecondary && styles.secondary,
        disabled && styles.disabled,
        style,
      ]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={theme.resolveColor(color)} />
      ) : (
        icon && <Icon name={icon} size={iconSize} color={color} />
      )}
      <AppText
        variant={hasLargeLabel ? 'heading' : 'label'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && (
        <Icon name={trailingIcon} size={iconSize} color={color} />
      )}
    </Touchable>
  );
};

const createStyles = ({colors, tones, controlHeight, secondaryControlHeight}) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      minHeight: controlHeight,
      paddingHorizontal: 16,
      paddingVertical: 6,
      borderRadius: controlHeight / 2,
    },
    secondary: {gap: 6, minHeight: secondaryControlHeight},
    disabled: {opacity: 0.45},
    label: {flexShrink: 1},
    primary: {backgroundColor: colors.primary},
    tonal: {backgroundColor: tones.primary.background},
    outline: {borderWidth: 1, borderColor: colors.outline},
    text: {paddingHorizontal: 4},
    hero: {backgroundColor: colors.onHero},
    danger: {backgroundColor: tones.error.foreground},
    dangerTonal: {backgroundColor: tones.error.background},
  });

export default Button;
