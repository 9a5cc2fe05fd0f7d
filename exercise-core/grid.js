import {greatest, range} from 'd3-array';

// A grid without empty cells wins unless its cells are this much smaller.
const FULL_GRID_PREFERENCE = 1.3;

/**
 * Returns the grid {columnCount, rowCount, cellWidth, cellHeight} that fills
 * `area` with at least `cellCount` cells, as large as possible.
 */
export const fitGrid = (cellCount, area) => {
  const grids = range(1, cellCount + 1).map(columnCount => {
    const rowCount = Math.ceil(cellCount / columnCount);
    return {
      columnCount,
      rowCount,
      cellWidth: area.width / columnCount,
      cellHeight: area.height / rowCount,
    };
  });
  return greatest(
    grids,
    ({columnCount, rowCount, cellWidth, cellHeight}) =>
      Math.min(cellWidth, cellHeight) *
      (columnCount * rowCount === cellCount ? FULL_GRID_PREFERENCE : 1),
  );
};
