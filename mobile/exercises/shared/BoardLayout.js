import {StyleSheet, View} from 'react-native';

import Landscape from './Landscape';
import {useTheme, useThemedStyles} from '../../src/theme';

/**
 * Gives a game's board the space that `prompt` and `footer` leave. On a phone
 * in landscape they stand beside it. A `tone` draws a landscape behind all.
 */
const BoardLayout = ({
  tone,
  prompt,
  boardHeader,
  footer,
  onBoardLayout,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const {isShort} = useTheme();
  const panelStyle = [styles.panel, tone && styles.inset];

  return (
    <View style={styles.layout}>
      {tone && <Landscape tone={tone} />}
      <View style={panelStyle}>
        {prompt}
        {isShort && footer}
      </View>
      <View style={styles.board}>
        {boardHeader}
        <View testID="board" onLayout={onBoardLayout} style={styles.board}>
          {children}
        </View>
      </View>
      {!isShort && footer && <View style={panelStyle}>{footer}</View>}
    </View>
  );
};

const createStyles = ({isTablet, isShort, rowDirection}) =>
  StyleSheet.create({
    layout: {
      flex: 1,
      columnGap: 8,
      flexDirection: isShort ? rowDirection : 'column',
    },
    panel: {
      width: isShort ? '30%' : '100%',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 12,
    },
    inset: {padding: isTablet ? 16 : 8},
    board: {flex: 1},
  });

export default BoardLayout;
