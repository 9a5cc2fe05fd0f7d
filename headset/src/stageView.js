import {createExerciseView} from './exercises/exerciseView';
import {createPointer} from './input/pointer';
import {describeDialog} from './panels/describeDialog';
import {createDialog} from './panels/dialog';
import {createSurface} from './scene/surface';

/** Shows the client's state in front of the wearer: a dialog, or the running exercise. */
export const createStageView = ({client, onExit, ...context}) => {
  const {stage, hands} = context;
  const suppressTargets = () =>
    pointers.forEach(pointer => pointer.suppressTarget());
  const dialog = createDialog({...context, suppressTargets});
  const headerSurface = createSurface(stage);
  const board = createSurface(stage);
  const surfaces = [dialog.surface, headerSurface, board];
  const pointers = hands
    .listHands('either')
    .map(hand => createPointer({hand, stage, surfaces}));
  let exerciseView = null;
  let dialogJson = null;

  const renderDialog = () => {
    const description = describeDialog({...client.getState(), onExit});
    if (JSON.stringify(description) === dialogJson) {
      return;
    }
    dialogJson = JSON.stringify(description);
    dialog.surface.group.visible = description !== null;
    headerSurface.group.visible = description === null;
    board.group.visible = description === null;
    if (description) {
      dialog.showDialog(description);
    } else {
      suppressTargets();
    }
  };

  const renderState = () => {
    const {player} = client.getState();
    if (player !== exerciseView?.player) {
      exerciseView?.dispose();
      exerciseView =
        player &&
        createExerciseView({
          ...context,
          player,
          board,
          headerSurface,
          suppressTargets,
        });
    }
    exerciseView?.renderState();
    renderDialog();
  };

  client.subscribe(renderState);
  renderState();

  return {
    update: deltaMs => {
      exerciseView?.update(deltaMs);
      for (let index = 0; index < pointers.length; index += 1) {
        pointers[index].update(deltaMs);
      }
    },
  };
};
