import {fitGrid} from 'exercise-core';

export const CHOICE_GAP_DP = 8;
const MIN_CELL_SIZE_DP = 56 + CHOICE_GAP_DP;
const MAX_CELL_SIZE_DP = 340;
const MAX_ASPECT_RATIO = 1.8;

/** Returns the grid with the fewest columns whose cells are still high enough to tap. */
const fitStack = (choiceCount, area) => {
  const maxRowCount = Math.max(1, Math.floor(area.height / MIN_CELL_SIZE_DP));
  const columnCount = Math.ceil(choiceCount / maxRowCount);
  return {
    columnCount,
    cellWidth: area.width / columnCount,
    cellHeight: area.height / Math.ceil(choiceCount / columnCount),
  };
};

/** Returns the columns and the tile size for `choiceCount` tiles, with a gap between them and around them. */
export const computeChoiceLayout = ({choiceCount, board, isStacked}) => {
  const area = {
    width: board.width - CHOICE_GAP_DP,
    height: board.height - CHOICE_GAP_DP,
  };
  const {columnCount, cellWidth, cellHeight} = isStacked
    ? fitStack(choiceCount, area)
    : fitGrid(choiceCount, area);
  const height = Math.min(cellHeight, cellWidth, MAX_CELL_SIZE_DP);
  const width = Math.min(
    cellWidth,
    height * MAX_ASPECT_RATIO,
    MAX_CELL_SIZE_DP,
  );
  return {
    columnCount,
    tileSize: {
      width: Math.floor(width - CHOICE_GAP_DP),
      height: Math.floor(height - CHOICE_GAP_DP),
    },
  };
};
