import {range} from 'd3-array';
import {fitGrid} from 'exercise-core';
import {StyleSheet, View} from 'react-native';

const MAX_CELL_SIZE_DP = 260;
const MAX_GAP_DP = 16;
const GAP_SHARE_OF_CELL = 0.1;
const VERTICAL_MARGIN_DP = 6;

/**
 * Centres `tileCount` tiles in `area`, as large as fits. `renderTile` receives
 * a tile's index and its {width, height}.
 */
const TileGrid = ({tileCount, area, maxAspectRatio, renderTile}) => {
  const {columnCount, rowCount, cellWidth, cellHeight} = fitGrid(tileCount, {
    width: area.width,
    height: area.height - 2 * VERTICAL_MARGIN_DP,
  });
  const cellSize = Math.min(cellWidth, cellHeight, MAX_CELL_SIZE_DP);
  const gap = Math.min(cellSize * GAP_SHARE_OF_CELL, MAX_GAP_DP);
  const tileSize = {
    width: cellSize - gap,
    height: Math.min(cellHeight, cellSize * maxAspectRatio) - gap,
  };

  const renderRow = rowIndex => (
    <View key={rowIndex} style={[styles.row, {gap}]}>
      {range(
        rowIndex * columnCount,
        Math.min((rowIndex + 1) * columnCount, tileCount),
      ).map(index => renderTile(index, tileSize))}
    </View>
  );

  return (
    <View style={[styles.grid, {gap}]}>{range(rowCount).map(renderRow)}</View>
  );
};

const styles = StyleSheet.create({
  grid: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: {flexDirection: 'row'},
});

export default TileGrid;
