import {darkColors, darkTones, lightColors, lightTones} from './colors';

export const FONTS = {
  regular: 'Lexend-Regular',
  medium: 'Lexend-Medium',
  semiBold: 'Lexend-SemiBold',
  bold: 'Lexend-Bold',
};

const FONT_SIZES = {
  patient: {
    display: 52,
    title: 28,
    subtitle: 24,
    heading: 20,
    body: 18,
    control: 18,
    caption: 16,
  },
  therapist: {
    display: 36,
    title: 28,
    subtitle: 20,
    heading: 17,
    body: 15,
    control: 14,
    caption: 13,
  },
};

// Text and rows start on the left, unless the patient neglects that side.
const LEFT_ALIGNMENT = {
  textAlign: 'left',
  rowDirection: 'row',
  startAlignment: 'flex-start',
};
const RIGHT_ALIGNMENT = {
  textAlign: 'right',
  rowDirection: 'row-reverse',
  startAlignment: 'flex-end',
};

const buildTypography = (audience, textScale) => {
  const buildStyle = (sizeName, fontFamily, lineHeightRatio) => {
    const fontSize = Math.round(FONT_SIZES[audience][sizeName] * textScale);
    return {
      fontFamily,
      fontSize,
      lineHeight: Math.round(fontSize * lineHeightRatio),
    };
  };
  return {
    display: buildStyle('display', FONTS.bold, 1.15),
    title: buildStyle('title', FONTS.bold, 1.22),
    subtitle: buildStyle('subtitle', FONTS.semiBold, 1.25),
    heading: buildStyle('heading', FONTS.semiBold, 1.3),
    label: buildStyle('body', FONTS.semiBold, 1.35),
    body: buildStyle('body', FONTS.regular, 1.4),
    control: buildStyle('control', FONTS.medium, 1.35),
    captionLabel: buildStyle('caption', FONTS.medium, 1.35),
    caption: buildStyle('caption', FONTS.regular, 1.4),
  };
};

const getControlHeights = (audience, isTablet) => {
  if (audience === 'therapist') {
    return {controlHeight: 48, secondaryControlHeight: 48};
  }
  return isTablet
    ? {controlHeight: 76, secondaryControlHeight: 64}
    : {controlHeight: 64, secondaryControlHeight: 56};
};

export const buildTheme = options => {
  const {isDark, audience, textScale, isWide, isShort} = options;
  // A phone in landscape is wide too.
  const isTablet = isWide && !isShort;
  const colors = isDark ? darkColors : lightColors;
  const tones = isDark ? darkTones : lightTones;
  return {
    ...options,
    isPatient: audience === 'patient',
    isTablet,
    colors,
    tones,
    /** Returns the foreground of the tone `name`, or else the colour `name`. */
    resolveColor: name => tones[name]?.foreground ?? colors[name],
    typography: buildTypography(audience, textScale),
    radii: {field: 12, card: 16, hero: 24, full: 999},
    gutter: audience === 'patient' || isWide ? 20 : 16,
    ...getControlHeights(audience, isTablet),
    ...(options.neglectSide === 'left' ? RIGHT_ALIGNMENT : LEFT_ALIGNMENT),
  };
};
