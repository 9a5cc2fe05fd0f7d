/** Plays the cognitive games by touch, on a page from startGame. */
import {advanceClockUntil} from './gameSession.mjs';
import {getButton} from '../support/app.mjs';

export const getTargetPictures = page => page.getByLabel('Picture to tap');

/** Reads the preview, and returns the labels of the face-down cards in pairs. */
export const memorizeCards = async page => {
  const faceUpCards = getButton(page, /^Card \d+: /);
  await advanceClockUntil(page, faceUpCards);
  const labels = await faceUpCards.evaluateAll(cards =>
    cards.map(card => card.ariaLabel.split(': ')),
  );
  await advanceClockUntil(page, page.getByText('Find two that match'));
  return labels
    .sort(([, face], [, otherFace]) => face.localeCompare(otherFace))
    .map(([cardLabel]) => cardLabel);
};

/** Watches `length` lights, and returns their labels in order. */
export const memorizeLights = async (page, length) => {
  const labels = [];
  for (let count = 1; count <= length; count += 1) {
    await advanceClockUntil(
      page,
      page.getByLabel(`${count} of ${length} lights`),
    );
    const label = await getButton(page, /, on$/).getAttribute('aria-label');
    labels.push(label.replace(', on', ''));
  }
  await advanceClockUntil(page, page.getByText('Tap in the same order'));
  return labels;
};

export const tapTiles = async (page, finger, labels) => {
  for (const label of labels) {
    await finger.tap(getButton(page, label));
  }
};
