import {renderExercise} from '../../testing/exercises';
import {createTouch} from '../../testing/games';

jest.useFakeTimers();

it('reports a touch as input', async () => {
  const {props} = await renderExercise('target-tapping');

  await createTouch(0).press({x: 0, y: 0});

  expect(props.onInput).toHaveBeenCalledTimes(1);
});
