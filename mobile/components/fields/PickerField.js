import {Picker} from '@react-native-picker/picker';
import {StyleSheet, View} from 'react-native';

import FieldFrame, {createInputStyles} from './FieldFrame';
import {useTheme, useThemedStyles} from '../../src/theme';

/** The system's picker for `options`, each {value, label}. */
const PickerField = ({label, hint, error, options, value, onChange}) => {
  const {colors} = useTheme();
  const inputStyles = useThemedStyles(createInputStyles);
  const styles = useThemedStyles(createStyles);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={[inputStyles.box, error && inputStyles.invalid]}>
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={pickedValue => onChange(pickedValue)}
          dropdownIconColor={colors.secondaryText}
          style={styles.picker}
          itemStyle={styles.wheel}>
          {options.map(option => (
            <Picker.Item
              key={option.value}
              label={option.label}
              value={option.value}
            />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
};

const createStyles = ({colors, typography, secondaryControlHeight}) =>
  StyleSheet.create({
    picker: {
      ...typography.body,
      flex: 1,
      minWidth: 0,
      minHeight: secondaryControlHeight,
      marginHorizontal: 10,
      borderWidth: 0,
      color: colors.text,
      backgroundColor: colors.surface,
    },
    // iOS draws the picker as a wheel.
    wheel: {...typography.body, height: 120, color: colors.text},
  });

export default PickerField;
