import {fireEvent, screen} from '@testing-library/react-native';
import {memoryCards, visualScanning} from 'exercise-core';

import {
  BOARD_AREA,
  advanceTime,
  createTouch,
  renderGame,
} from '../../testing/games';

jest.useFakeTimers();

const tapFirstTile = name =>
  fireEvent(screen.getAllByRole('button', {name})[0], 'accessibilityAction');

const listFaceUpLabels = () =>
  screen
    .queryAllByRole('button', {name: /^Card \d+: /})
    .map(card => card.props['aria-label'].split(': '));

it('turns a mismatch of memory cards face down again', async () => {
  renderGame('memory-cards', 1);
  const [[firstCard, firstFace], ...otherLabels] = listFaceUpLabels();
  const [otherCard] = otherLabels.find(([, face]) => face !== firstFace);
  await advanceTime(memoryCards.getLevelParameters(1).previewMs);

  tapFirstTile(firstCard);
  tapFirstTile(otherCard);
  expect(listFaceUpLabels()).toHaveLength(2);
  await advanceTime(2000);

  expect(listFaceUpLabels()).toHaveLength(0);
});

it('ends a scanning board when the search times out', async () => {
  const game = renderGame('visual-scanning', 1);

  await advanceTime(visualScanning.getLevelParameters(1).searchTimeoutMs);

  expect(game.getMetrics()).toMatchObject({
    leftOmissionCount: 1,
    rightOmissionCount: 1,
  });
});

it('starts a new scanning board when every target is found', async () => {
  renderGame('visual-scanning', 1);

  tapFirstTile('Picture to tap');
  tapFirstTile('Picture to tap');
  await advanceTime(1000);

  expect(screen.getAllByRole('button', {name: 'Picture to tap'})).toHaveLength(
    2,
  );
});

it('shows a sequence from its start after a pause', async () => {
  const game = renderGame('sequence-recall', 1);
  await advanceTime(6000);
  expect(screen.getByText('Tap in the same order')).toBeOnTheScreen();

  game.setPaused(true);
  game.setPaused(false);

  expect(screen.getByText('Watch the lights')).toBeOnTheScreen();
});

it('records no omission while go-no-go is paused', async () => {
  const game = renderGame('go-no-go', 10);

  game.setPaused(true);
  await advanceTime(20000);

  expect(game.getMetrics()).toEqual({score: 0, repetitionCount: 0});
});

it('reports a tap in go-no-go as input', async () => {
  const game = renderGame('go-no-go', 1);

  await createTouch(0).press({
    x: BOARD_AREA.width / 2,
    y: BOARD_AREA.height / 2,
  });

  expect(game.onInput).toHaveBeenCalledTimes(1);
});
