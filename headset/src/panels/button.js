import {drawIcon, fillBox} from './drawing';
import {createPanel} from './panel';
import {drawText, measureText} from './text';
import {RENDER_ORDER, colors, tones} from '../theme';

export const BUTTON_HEIGHT_DP = 76;
const ICON_SIZE_DP = 28;
const ICON_GAP_DP = 12;
const LABEL_STYLE = {size: 26, weight: 600};
const VARIANTS = {
  primary: {foreground: colors.onPrimary, background: colors.primary},
  secondary: tones.primary,
  danger: tones.error,
};

/** Returns a pill button centred on `x` and `y`, as a target for a surface. */
export const createButton = ({label, icon, variant, width, x, y, onSelect}) => {
  const height = BUTTON_HEIGHT_DP;
  const {foreground, background} = VARIANTS[variant];
  const {mesh, redraw} = createPanel({
    width,
    height,
    renderOrder: RENDER_ORDER.target,
  });
  mesh.name = label;
  mesh.position.set(x, y, 0);

  redraw(context => {
    const labelWidth = measureText(context, label, LABEL_STYLE);
    const left = (width - ICON_SIZE_DP - ICON_GAP_DP - labelWidth) / 2;
    fillBox(context, {width, height, color: background});
    drawIcon(context, icon, {
      x: left + ICON_SIZE_DP / 2,
      y: height / 2,
      size: ICON_SIZE_DP,
      color: foreground,
    });
    drawText(context, label, {
      ...LABEL_STYLE,
      x: left + ICON_SIZE_DP + ICON_GAP_DP,
      middle: height / 2 + 1,
      align: 'left',
      color: foreground,
    });
  });
  return {object: mesh, width, height, onSelect};
};
