import {createContext, useContext, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {DialogBackground} from './DialogBackground';
import {buildPaperTheme} from './libraryThemes';
import {buildTheme} from './tokens';

const MIN_WIDE_WIDTH_DP = 768;
const MAX_SHORT_HEIGHT_DP = 480;
const MIN_LARGE_TEXT_SCALE = 1.25;

const ThemeContext = createContext({
  isDark: false,
  audience: 'patient',
  textScale: 1,
  neglectSide: null,
});

/** Provides the theme. An omitted prop keeps the value of the enclosing provider. */
export const ThemeProvider = ({children, ...overrides}) => {
  const {isDark, audience, textScale, neglectSide} = {
    ...useContext(ThemeContext),
    ...overrides,
  };
  const {width, height, fontScale} = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WIDTH_DP;
  // True for a phone in landscape.
  const isShort = width > height && height <= MAX_SHORT_HEIGHT_DP;
  // Rows of labelled controls stack when this is true.
  const isCramped = !isWide && textScale * fontScale >= MIN_LARGE_TEXT_SCALE;

  const theme = useMemo(
    () =>
      buildTheme({
        isDark,
        audience,
        textScale,
        neglectSide,
        isWide,
        isShort,
        isCramped,
      }),
    [isDark, audience, textScale, neglectSide, isWide, isShort, isCramped],
  );
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>
        <DialogBackground>{children}</DialogBackground>
      </PaperProvider>
    </ThemeContext>
  );
};

export const useTheme = () => useContext(ThemeContext);

/** Returns `createStyles(theme)`, recomputed only when the theme changes. */
export const useThemedStyles = createStyles => {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
};
