import {colors} from '../theme';

const LINE_HEIGHT = 1.3;
const BOLD_WEIGHT = 700;

const getFont = (size, weight) => `${weight} ${size}px Lexend`;

/** A canvas does not wait for a font, so these must be loaded before the first drawing. */
export const loadFonts = () =>
  Promise.all(
    [400, 600, BOLD_WEIGHT].map(weight =>
      document.fonts.load(getFont(16, weight)),
    ),
  );

export const measureText = (context, text, {size, weight = 400}) => {
  context.font = getFont(size, weight);
  return context.measureText(text).width;
};

/** Splits `text` into words with their trailing spaces. Those between <b> tags are bold. */
const listWords = (text, {size, weight}) =>
  text.split(/<\/?b>/).flatMap((part, index) =>
    (part.match(/\S+\s*|\s+/g) ?? []).map(word => ({
      text: word,
      style: {size, weight: index % 2 === 1 ? BOLD_WEIGHT : weight},
    })),
  );

const wrapWords = (context, words, maxWidth) => {
  const lines = [{words: [], width: 0}];
  let offset = 0;
  words.forEach((word, index) => {
    const width = measureText(context, word.text.trimEnd(), word.style);
    if (offset + width > maxWidth && words[index - 1]?.text.endsWith(' ')) {
      lines.push({words: [], width: 0});
      offset = 0;
    }
    lines.at(-1).words.push({...word, offset});
    lines.at(-1).width = offset + width;
    offset += measureText(context, word.text, word.style);
  });
  return lines;
};

/** Draws `text` in lines from `top` down, or centred on `middle`. Returns its height. */
export const drawText = (
  context,
  text,
  {
    x,
    top,
    middle,
    size,
    weight = 400,
    color = colors.text,
    align = 'center',
    maxWidth = Infinity,
  },
) => {
  const lines = wrapWords(context, listWords(text, {size, weight}), maxWidth);
  const lineHeight = size * LINE_HEIGHT;
  const height = lines.length * lineHeight;
  const firstMiddle = (top ?? middle - height / 2) + lineHeight / 2;
  context.fillStyle = color;
  context.textBaseline = 'middle';
  lines.forEach((line, index) => {
    const left = x - line.width * {left: 0, center: 0.5, right: 1}[align];
    line.words.forEach(word => {
      context.font = getFont(size, word.style.weight);
      context.fillText(
        word.text,
        left + word.offset,
        firstMiddle + index * lineHeight,
      );
    });
  });
  return height;
};
