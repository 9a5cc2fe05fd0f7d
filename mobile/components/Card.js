import {StyleSheet, View} from 'react-native';

import Touchable from './Touchable';
import {useTheme, useThemedStyles} from '../src/theme';

/** A surface, optionally tinted in a `tone`. With `onPress` the whole card is one control. */
const Card = ({tone, isSelected, style, ...props}) => {
  const {tones} = useTheme();
  const styles = useThemedStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      {...props}
      style={[
        styles.card,
        tone && {backgroundColor: tones[tone].background},
        isSelected && styles.selected,
        style,
      ]}
    />
  );
};

const createStyles = ({colors, radii}) =>
  StyleSheet.create({
    card: {
      gap: 12,
      padding: 14,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    selected: {
      borderColor: colors.primary,
      boxShadow: `inset 0 0 0 1px ${colors.primary}`,
    },
  });

export default Card;
