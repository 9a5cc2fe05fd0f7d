import {ScrollView, StyleSheet, View} from 'react-native';

import {useTheme} from '../../src/theme';

/** A picture, `stage`, with a panel below it or, in a wide `area`, on the side without neglect. */
const StageLayout = ({area, stage, children}) => {
  const {neglectSide, isTablet} = useTheme();
  const isSideBySide = area.width > 1.2 * area.height;
  const rowStyle = neglectSide === 'right' ? styles.reversedRow : styles.row;

  return (
    <View style={[styles.container, isSideBySide && rowStyle]}>
      <View style={styles.stage}>{stage}</View>
      <ScrollView
        alwaysBounceVertical={false}
        style={isSideBySide ? styles.sidePanel : styles.bottomPanel}
        contentContainerStyle={[
          styles.panelContent,
          isTablet && styles.tabletContent,
        ]}>
        {children}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1, rowGap: 12, columnGap: 24},
  row: {flexDirection: 'row'},
  reversedRow: {flexDirection: 'row-reverse'},
  stage: {flex: 1},
  tabletContent: {gap: 20},
  sidePanel: {flexGrow: 0, width: '46%', maxWidth: 440},
  bottomPanel: {flexGrow: 0, width: '100%', maxWidth: 520, alignSelf: 'center'},
  panelContent: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 12,
    minHeight: 160,
  },
});

export default StageLayout;
