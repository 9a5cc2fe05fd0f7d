import {createButton} from './button';
import {CARD_RADIUS_DP, fillBox} from './drawing';
import {createPanel} from './panel';
import {drawText, measureText} from './text';
import {formatClock} from '../locales';
import {drawPicture} from '../pictures';
import {METERS_PER_DP, colors} from '../theme';

const HEADER_SIZE_DP = {width: 760, height: 204};
const PADDING_DP = 32;
const BUTTON_WIDTH_DP = 200;
const BAR_WIDTH_DP = HEADER_SIZE_DP.width - 3 * PADDING_DP - BUTTON_WIDTH_DP;
const PICTURE_SIZE_DP = 72;
const BOARD_GAP_M = 0.012;

const drawProgress = (context, {left, time, count, share}) => {
  const bar = {left, top: 82, height: 12};
  drawText(context, time, {
    x: left,
    middle: 50,
    size: 30,
    weight: 700,
    align: 'left',
  });
  drawText(context, count, {
    x: left + BAR_WIDTH_DP,
    middle: 52,
    size: 22,
    align: 'right',
    color: colors.secondaryText,
  });
  fillBox(context, {...bar, width: BAR_WIDTH_DP, color: colors.divider});
  fillBox(context, {
    ...bar,
    width: Math.max(bar.height, BAR_WIDTH_DP * share),
    color: colors.primary,
  });
};

const drawPrompt = (context, {text, picture}) => {
  const style = {size: 32, weight: 600};
  const y = 150;
  const textWidth = measureText(context, text, style);
  const pictureWidth = picture ? PICTURE_SIZE_DP + 16 : 0;
  const left = (HEADER_SIZE_DP.width - textWidth - pictureWidth) / 2;
  drawText(context, text, {...style, x: left, middle: y, align: 'left'});
  if (picture) {
    const x = HEADER_SIZE_DP.width - left - PICTURE_SIZE_DP / 2;
    drawPicture(context, picture, {x, y, size: PICTURE_SIZE_DP});
  }
};

/** Fills `surface` with the time left, the task's prompt and Pause. */
export const createHeader = ({surface, player, t}) => {
  const {exerciseId, durationSec, neglectSide} = player.job;
  const isPauseOnLeft = neglectSide === 'right';
  const buttonInset = PADDING_DP + BUTTON_WIDTH_DP / 2;
  const {mesh, redraw} = createPanel(HEADER_SIZE_DP);
  const pauseButton = createButton({
    label: t('player.pause.action'),
    icon: 'pause',
    variant: 'secondary',
    width: BUTTON_WIDTH_DP,
    x: isPauseOnLeft ? buttonInset : HEADER_SIZE_DP.width - buttonInset,
    y: 62,
    onSelect: () => player.pause(),
  });
  surface.group.add(mesh, pauseButton.object);
  surface.targets = [pauseButton];
  let prompt;

  const renderProgress = () =>
    redraw(context => {
      const {elapsedSec} = player.getState();
      const {repetitionCount} = player.computeMetrics();
      fillBox(context, {
        ...HEADER_SIZE_DP,
        radius: CARD_RADIUS_DP,
        color: colors.surface,
      });
      drawProgress(context, {
        left: isPauseOnLeft
          ? HEADER_SIZE_DP.width - PADDING_DP - BAR_WIDTH_DP
          : PADDING_DP,
        time: t('player.remaining', {
          time: formatClock(durationSec - elapsedSec),
        }),
        count: `${t(`exercises.${exerciseId}.count`)}: <b>${repetitionCount}</b>`,
        share: elapsedSec / durationSec,
      });
      drawPrompt(context, prompt);
    });

  return {
    renderProgress,
    /** Shows {text, picture?}. */
    showPrompt: nextPrompt => {
      prompt = nextPrompt;
      mesh.name = prompt.text;
      renderProgress();
    },
    positionAbove: ({group: {position: corner, scale}, area}) =>
      surface.setBounds({
        ...HEADER_SIZE_DP,
        centerX: corner.x + (area.width * scale.x) / 2,
        centerY:
          corner.y + BOARD_GAP_M + (HEADER_SIZE_DP.height * METERS_PER_DP) / 2,
        distance: -corner.z,
      }),
  };
};
