import {Group} from 'three';

import {BUTTON_HEIGHT_DP, createButton} from './button';
import {DIALOG_WIDTH_DP, drawSections} from './dialogSections';
import {CARD_RADIUS_DP, drawAnchorBar, fillBox} from './drawing';
import {createPanel} from './panel';
import {disposeChildren} from '../scene/disposal';
import {createSurface} from '../scene/surface';
import {METERS_PER_DP, colors} from '../theme';

const MAX_HEIGHT_DP = 860;
const PADDING_DP = 40;
const BUTTON_WIDTH_DP = 500;
const BUTTON_PITCH_DP = BUTTON_HEIGHT_DP + 18;
const NEAR_BOUNDS = {distance: 0.51, centerY: -0.08};
const DISTANT_BOUNDS = {
  distance: 1,
  centerY: 0.08,
  metersPerDp: 2 * METERS_PER_DP,
};

/** The card that shows a description from describeDialog. */
export const createDialog = ({stage, playFeedback, suppressTargets}) => {
  const width = DIALOG_WIDTH_DP;
  const surface = createSurface(stage);
  const card = createPanel({width, height: MAX_HEIGHT_DP});
  const buttonGroup = new Group();
  surface.group.add(card.mesh, buttonGroup);
  let buttonsJson;

  const showButtons = (buttons, top) => {
    // A change of text alone must not interrupt a press.
    if (JSON.stringify([buttons, top]) === buttonsJson) {
      return;
    }
    buttonsJson = JSON.stringify([buttons, top]);
    suppressTargets();
    disposeChildren(buttonGroup);
    surface.targets = buttons.map((button, index) =>
      createButton({
        variant: index === 0 ? 'primary' : 'secondary',
        ...button,
        width: BUTTON_WIDTH_DP,
        x: width / 2,
        y: top + (index + 0.5) * BUTTON_PITCH_DP,
        onSelect: hand => {
          playFeedback('press', hand);
          button.onSelect();
        },
      }),
    );
    surface.targets.forEach(({object}) => buttonGroup.add(object));
  };

  const showDialog = ({buttons = [], isDistant, neglectSide, ...sections}) =>
    card.redraw(context => {
      const buttonsTop = drawSections(context, sections, PADDING_DP);
      const height = buttonsTop + buttons.length * BUTTON_PITCH_DP + 28;
      drawAnchorBar(context, {side: neglectSide, width, height});
      // The height is known only now, so the card goes behind what is drawn.
      context.globalCompositeOperation = 'destination-over';
      fillBox(context, {
        width,
        height,
        radius: CARD_RADIUS_DP,
        color: colors.surface,
      });

      card.mesh.name = sections.title;
      showButtons(buttons, buttonsTop);
      surface.setBounds({
        width,
        height,
        ...(isDistant ? DISTANT_BOUNDS : NEAR_BOUNDS),
      });
    });

  return {surface, showDialog};
};
