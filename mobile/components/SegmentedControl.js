import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Touchable from './Touchable';
import {useTheme, useThemedStyles} from '../src/theme';

/** Large text wraps the options into equal rows. */
const getSegmentBasis = ({isCramped, isPatient}, optionCount) => {
  if (isCramped && isPatient) {
    return '100%';
  }
  return isCramped && optionCount === 4 ? '40%' : 'auto';
};

/** One of a few `options`, each {value, label}. With `isTabs` it switches views. */
const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  isTabs = false,
}) => {
  const styles = useThemedStyles(createStyles);
  const flexBasis = getSegmentBasis(useTheme(), options.length);
  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const accessibilityProps = isTabs
          ? {role: 'tab', 'aria-selected': isSelected}
          : {role: 'radio', 'aria-checked': isSelected};
        return (
          <Touchable
            key={option.value}
            {...accessibilityProps}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              {flexBasis},
              isSelected && styles.selected,
            ]}>
            <AppText
              variant="control"
              color={isSelected ? 'text' : 'secondaryText'}
              align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = ({colors, radii, secondaryControlHeight}) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: radii.field,
      backgroundColor: colors.divider,
    },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      minHeight: secondaryControlHeight,
      paddingHorizontal: 4,
      borderRadius: radii.field,
      borderWidth: 3,
      borderColor: colors.divider,
    },
    selected: {backgroundColor: colors.selectedSegment},
  });

export default SegmentedControl;
