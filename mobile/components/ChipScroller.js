import {ScrollView, StyleSheet} from 'react-native';

import {Row} from './layout';
import {useThemedStyles} from '../src/theme';

/** A radio group of chips. It scrolls to the screen's edges, so that the next chip shows. */
const ChipScroller = ({label, children}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}>
      <Row gap={8} role="radiogroup" aria-label={label}>
        {children}
      </Row>
    </ScrollView>
  );
};

const createStyles = ({gutter}) =>
  StyleSheet.create({
    scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter},
    content: {paddingHorizontal: gutter},
  });

export default ChipScroller;
