import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {useThemedStyles} from '../../src/theme';
import AppText from '../AppText';

export const CODE_LENGTH = 8;

const normalizeCode = text =>
  text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, CODE_LENGTH);

/** An 8-character code in boxes. One transparent input covers them, so pasting works. */
const CodeField = ({label, value, onChange, onSubmit}) => {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === CODE_LENGTH / 2 && styles.groupStart,
              index === activeIndex && styles.activeBox,
            ]}>
            <AppText
              variant="subtitle"
              allowFontScaling={false}
              style={styles.character}>
              {value[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={text => onChange(normalizeCode(text))}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        caretHidden
        enterKeyHint="go"
        style={styles.input}
      />
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    boxes: {flexDirection: 'row', gap: 4},
    box: {
      flex: 1,
      height: 58,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 10,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    groupStart: {marginLeft: 8},
    activeBox: {borderWidth: 3, borderColor: colors.primary},
    character: {fontSize: 26, lineHeight: 34},
    // iOS delivers no touches to a view with an opacity under 0.01.
    input: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      opacity: 0.02,
      color: 'transparent',
    },
  });

export default CodeField;
