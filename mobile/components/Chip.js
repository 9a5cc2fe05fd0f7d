import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import {useThemedStyles} from '../src/theme';

/** A filter or a choice. `role` is radio for one of several, checkbox or button. */
const Chip = ({label, icon, isSelected, role = 'radio', onPress}) => {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={17} color={color} />}
        <AppText variant="control" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const createStyles = ({colors, radii, secondaryControlHeight}) =>
  StyleSheet.create({
    target: {maxWidth: '100%', paddingVertical: 4},
    label: {flexShrink: 1},
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: secondaryControlHeight - 8,
      paddingHorizontal: 14,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    selected: {backgroundColor: colors.text, borderColor: colors.text},
  });

export default Chip;
