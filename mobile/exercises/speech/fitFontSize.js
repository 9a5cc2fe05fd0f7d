export const LINE_HEIGHT_EM = 1.3;
const MIN_FONT_SIZE = 16;

// Estimates for Lexend SemiBold. An underscore counts as a capital.
const getCharacterWidthEm = character => {
  if (/[mwMW]/.test(character)) {
    return 1;
  }
  if (/[fijlrtí.,!¡’]/.test(character)) {
    return 0.42;
  }
  return character === character.toUpperCase() ? 0.8 : 0.65;
};
const SPACE_WIDTH_EM = 0.32;

const estimateWidthEm = (word, letterSpacingEm) =>
  [...word].reduce(
    (sum, character) => sum + getCharacterWidthEm(character) + letterSpacingEm,
    0,
  );

const countLines = (wordWidthsEm, lineWidthEm) => {
  let lineCount = 1;
  let offsetEm = 0;
  for (const widthEm of wordWidthsEm) {
    if (offsetEm + widthEm > lineWidthEm) {
      lineCount += 1;
      offsetEm = 0;
    }
    offsetEm += widthEm + SPACE_WIDTH_EM;
  }
  return lineCount;
};

/**
 * Returns the largest font size at which `text` fits `box` with every word
 * whole. `adjustsFontSizeToFit` on multi-line text may break inside a word,
 * which makes it much harder to read with aphasia.
 */
export const fitFontSize = ({text, box, maxFontSize, letterSpacingEm = 0}) => {
  const wordWidthsEm = text
    .split(' ')
    .map(word => estimateWidthEm(word, letterSpacingEm));
  const computeHeight = size =>
    countLines(wordWidthsEm, box.width / size) * size * LINE_HEIGHT_EM;

  let fontSize = Math.floor(
    Math.min(maxFontSize, box.width / Math.max(...wordWidthsEm)),
  );
  while (fontSize > MIN_FONT_SIZE && computeHeight(fontSize) > box.height) {
    fontSize -= 1;
  }
  return Math.max(MIN_FONT_SIZE, fontSize);
};
