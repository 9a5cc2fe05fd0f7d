import {wordPictureMatching} from 'exercise-core';
import {PHONE_BOARD} from 'exercise-core/testing/areas';
import {listLevels} from 'exercise-core/testing/catalogue';

import {CHOICE_GAP_DP, computeChoiceLayout} from './choiceLayout';

const LEVELS = listLevels('word-picture-matching');

describe.each([
  ['a grid', false],
  ['a stack', true],
])('the choices on a phone, as %s', (_, isStacked) => {
  const layouts = LEVELS.map(level => {
    const {choiceCount} = wordPictureMatching.getLevelParameters(level);
    return {
      level,
      choiceCount,
      ...computeChoiceLayout({choiceCount, board: PHONE_BOARD, isStacked}),
    };
  });

  it.each(layouts)(
    'fit at level $level',
    ({choiceCount, columnCount, tileSize}) => {
      const rowCount = Math.ceil(choiceCount / columnCount);

      expect(columnCount * (tileSize.width + CHOICE_GAP_DP)).toBeLessThan(
        PHONE_BOARD.width,
      );
      expect(rowCount * (tileSize.height + CHOICE_GAP_DP)).toBeLessThan(
        PHONE_BOARD.height,
      );
    },
  );

  it.each(layouts)('measure 56 dp or more at level $level', ({tileSize}) => {
    expect(Math.min(tileSize.width, tileSize.height)).toBeGreaterThanOrEqual(
      56,
    );
  });
});
