import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import {useTheme, useThemedStyles} from '../../src/theme';
import IconButton from '../IconButton';
import FieldFrame, {createInputStyles} from './FieldFrame';

const TextField = ({
  label,
  hint,
  error,
  value,
  onChange,
  isPassword = false,
  ...inputProps
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const inputStyles = useThemedStyles(createInputStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          error && inputStyles.invalid,
          isFocused && error && inputStyles.focusedInvalid,
        ]}>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.secondaryText}
          // iOS moves a multiline field above the keyboard only if it does not scroll itself.
          scrollEnabled={!inputProps.multiline}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
          style={[inputStyles.text, inputProps.multiline && styles.multiline]}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hideText' : 'common.showText')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  multiline: {minHeight: 88, textAlignVertical: 'top'},
});

export default TextField;
