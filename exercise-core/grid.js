import {greatest, range} from 'd3-array';

/**
 * Returns the grid {columnCount, rowCount, cellWidth, cellHeight} that fills
 * `area` with at least `cellCount` cells, as large as possible. A grid without
 * empty cells counts as `fullGridPreference` times its size.
 */
export const fitGrid = (cellCount, area, {fullGridPreference = 1.3} = {}) => {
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
      (columnCount * rowCount === cellCount ? fullGridPreference : 1),
  );
};
