import {StyleSheet} from 'react-native';

import AppText from '../../../components/AppText';
import {useThemedStyles} from '../../../src/theme';

/** Text that a therapist typed. Renders nothing without `text`. */
const Note = ({text}) => {
  const styles = useThemedStyles(createStyles);
  return (
    Boolean(text) && (
      <AppText selectable style={styles.note}>
        {text}
      </AppText>
    )
  );
};

const createStyles = ({colors, radii}) =>
  StyleSheet.create({
    note: {
      paddingHorizontal: 12,
      paddingVertical: 8,
      borderRadius: radii.field,
      backgroundColor: colors.background,
    },
  });

export default Note;
