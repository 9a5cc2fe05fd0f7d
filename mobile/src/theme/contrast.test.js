import {darkColors, darkTones, lightColors, lightTones} from './colors';

// The levels of WCAG 2.2: criteria 1.4.6, 1.4.3 and 1.4.11.
const ENHANCED_TEXT_CONTRAST = 7;
const MIN_TEXT_CONTRAST = 4.5;
const MIN_SHAPE_CONTRAST = 3;

const computeLuminance = hexColor => {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrast = (...hexColors) => {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const listPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );

const listPairsBelow = (minContrast, pairs) =>
  pairs.filter(pair => computeContrast(...pair) < minContrast);

it('computes the contrast of a reference pair', () => {
  expect(computeContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightColors, lightTones],
  ['dark', darkColors, darkTones],
])('in the %s theme', (_, colors, tones) => {
  const surfaces = [colors.background, colors.surface];
  const listToneColors = name => Object.values(tones).map(tone => tone[name]);

  it('text on a screen or a card has enhanced contrast', () => {
    const pairs = listPairs(
      [colors.text, colors.secondaryText, ...listToneColors('foreground')],
      surfaces,
    );

    expect(listPairsBelow(ENHANCED_TEXT_CONTRAST, pairs)).toEqual([]);
  });

  it('the text of each tone has enhanced contrast on its tint', () => {
    const pairs = Object.values(tones).map(tone => [
      tone.foreground,
      tone.background,
    ]);

    expect(listPairsBelow(ENHANCED_TEXT_CONTRAST, pairs)).toEqual([]);
  });

  it('the labels of filled controls have enhanced contrast', () => {
    const pairs = [
      [colors.onPrimary, colors.primary],
      [colors.onHero, colors.hero],
      [colors.heroButtonText, colors.onHero],
      [colors.surface, tones.error.foreground],
      [colors.background, colors.text],
      [colors.text, colors.selectedSegment],
    ];

    expect(listPairsBelow(ENHANCED_TEXT_CONTRAST, pairs)).toEqual([]);
  });

  it('plain text and links have the minimum contrast on any tint', () => {
    const pairs = listPairs(
      [colors.text, colors.secondaryText, colors.link],
      [...surfaces, colors.divider, ...listToneColors('background')],
    );

    expect(listPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([]);
  });

  it('outlines, bars and rings have the minimum contrast', () => {
    const pairs = listPairs(
      [colors.outline, ...listToneColors('solid')],
      surfaces,
    );

    expect(listPairsBelow(MIN_SHAPE_CONTRAST, pairs)).toEqual([]);
  });
});
