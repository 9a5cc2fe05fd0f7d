import {
  darkColors,
  darkTones,
  lightColors,
  lightTones,
} from '../../../mobile/src/theme/colors';

export const applyTheme = () => {
  const isDark = matchMedia('(prefers-color-scheme: dark)').matches;
  const {primary, error} = isDark ? darkTones : lightTones;
  Object.entries({
    ...(isDark ? darkColors : lightColors),
    tint: primary.background,
    onTint: primary.foreground,
    error: error.background,
    onError: error.foreground,
  }).forEach(([name, color]) =>
    document.documentElement.style.setProperty(`--${name}`, color),
  );
};
