import {greatest, range} from 'd3-array';

/**
 * Returns the cells {x, y, width, height}, row by row, of the grid that fills
 * `area` with at least `cellCount` cells that are as large as possible.
 * x and y are a cell's centre.
 */
export const createGridCells = (cellCount, area) => {
  const grids = range(1, cellCount + 1).map(columnCount => {
    const rowCount = Math.ceil(cellCount / columnCount);
    return {
      columnCount,
      rowCount,
      width: area.width / columnCount,
      height: area.height / rowCount,
    };
  });
  const {columnCount, rowCount, width, height} = greatest(grids, grid =>
    Math.min(grid.width, grid.height),
  );
  return range(columnCount * rowCount).map(index => ({
    x: ((index % columnCount) + 0.5) * width,
    y: (Math.floor(index / columnCount) + 0.5) * height,
    width,
    height,
  }));
};
