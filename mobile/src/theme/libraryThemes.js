import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {MD3DarkTheme, MD3LightTheme, configureFonts} from 'react-native-paper';

export const buildPaperTheme = ({isDark, colors, tones, typography}) => {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({config: {...typography.body, letterSpacing: 0}}),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: tones.error.foreground,
      backdrop: colors.scrim,
    },
  };
};

export const buildNavigationTheme = ({isDark, colors, tones}) => ({
  ...(isDark ? DarkTheme : DefaultTheme),
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: tones.error.solid,
  },
});
