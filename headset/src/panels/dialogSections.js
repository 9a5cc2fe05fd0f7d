import {fillBox, fillCircle} from './drawing';
import {drawText, measureText} from './text';
import {drawPicture} from '../pictures';
import {colors, tones} from '../theme';

export const DIALOG_WIDTH_DP = 720;
const CONTENT_WIDTH_DP = 616;
const CENTER_X_DP = DIALOG_WIDTH_DP / 2;
const CONTENT_LEFT_DP = (DIALOG_WIDTH_DP - CONTENT_WIDTH_DP) / 2;
const STEP_NUMBER_DIAMETER_DP = 44;
const GAP_DP = 16;

const drawPictureTile = (context, {name, tone, size = 128}, top) => {
  const center = {x: CENTER_X_DP, y: top + size / 2};
  fillCircle(context, {
    ...center,
    diameter: size,
    color: tones[tone].background,
  });
  drawPicture(context, name, {...center, size: size * 0.64});
  return size;
};

const drawTimer = (context, seconds, top) => {
  const diameter = 148;
  const y = top + diameter / 2;
  fillCircle(context, {x: CENTER_X_DP, y, diameter, color: colors.primary});
  drawText(context, String(seconds), {
    x: CENTER_X_DP,
    middle: y + 4,
    size: 80,
    weight: 700,
    color: colors.onPrimary,
  });
  return diameter;
};

const createTextSection = style => (context, text, top) =>
  drawText(context, text, {
    x: CENTER_X_DP,
    top,
    maxWidth: CONTENT_WIDTH_DP,
    ...style,
  });

const drawSteps = (context, steps, top) => {
  const diameter = STEP_NUMBER_DIAMETER_DP;
  const {foreground, background} = tones.primary;
  let stepTop = top;
  steps.forEach((step, index) => {
    const x = CONTENT_LEFT_DP + diameter / 2;
    const y = stepTop + diameter / 2;
    fillCircle(context, {x, y, diameter, color: background});
    drawText(context, String(index + 1), {
      x,
      middle: y + 1,
      size: 24,
      weight: 700,
      color: foreground,
    });
    const textHeight = drawText(context, step, {
      x: CONTENT_LEFT_DP + diameter + GAP_DP,
      top: stepTop + 6,
      size: 26,
      align: 'left',
      maxWidth: CONTENT_WIDTH_DP - diameter - GAP_DP,
    });
    stepTop += textHeight + 22;
  });
  return stepTop - top - 10;
};

const drawStats = (context, stats, top) => {
  const height = 124;
  const width = (CONTENT_WIDTH_DP - GAP_DP * (stats.length - 1)) / stats.length;
  stats.forEach(({value, label}, index) => {
    const left = CONTENT_LEFT_DP + index * (width + GAP_DP);
    const x = left + width / 2;
    fillBox(context, {
      left,
      top,
      width,
      height,
      radius: 24,
      color: colors.background,
    });
    drawText(context, value, {x, top: top + 18, size: 44, weight: 700});
    drawText(context, label, {
      x,
      top: top + 76,
      size: 22,
      color: colors.secondaryText,
    });
  });
  return height;
};

const drawBadges = (context, badges, top) => {
  const height = 48;
  const style = {size: 22, weight: 600};
  const widths = badges.map(
    ({text}) => measureText(context, text, style) + height,
  );
  let left =
    CENTER_X_DP - widths.reduce((sum, width) => sum + GAP_DP + width) / 2;
  badges.forEach(({text, tone}, index) => {
    const width = widths[index];
    fillBox(context, {left, top, width, height, color: tones[tone].background});
    drawText(context, text, {
      ...style,
      x: left + width / 2,
      middle: top + height / 2 + 1,
      color: tones[tone].foreground,
    });
    left += width + GAP_DP;
  });
  return height;
};

/** Draws a clinic's own text: it may hold anything, so it is not parsed, and is condensed to fit. */
const drawCaption = (context, text, top) => {
  const height = 48;
  const maxWidth = CONTENT_WIDTH_DP - height;
  const textWidth = Math.min(
    maxWidth,
    measureText(context, text, {size: 22, weight: 600}),
  );
  const left = CENTER_X_DP - textWidth / 2;
  const {foreground, background} = tones.success;
  fillBox(context, {
    left: left - height / 2,
    top,
    width: textWidth + height,
    height,
    color: background,
  });
  context.fillStyle = foreground;
  context.fillText(text, left, top + height / 2 + 1, maxWidth);
  return height;
};

const SECTIONS = {
  picture: drawPictureTile,
  timerSec: drawTimer,
  title: createTextSection({size: 40, weight: 700}),
  message: createTextSection({size: 26, color: colors.secondaryText}),
  stats: drawStats,
  badges: drawBadges,
  steps: drawSteps,
  caption: drawCaption,
};

/** Draws the sections that `dialog` has from `top` down, and returns where the next one would start. */
export const drawSections = (context, dialog, top) =>
  Object.entries(SECTIONS)
    .filter(([name]) => dialog[name])
    .reduce(
      (sectionTop, [name, drawSection]) =>
        sectionTop + drawSection(context, dialog[name], sectionTop) + GAP_DP,
      top,
    );
