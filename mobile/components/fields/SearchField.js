import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import {useTheme, useThemedStyles} from '../../src/theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import {createInputStyles} from './FieldFrame';

export const SEARCH_DEBOUNCE_MS = 200;
const MAX_SEARCH_LENGTH = 120;

const SearchField = ({label, value, onChange}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const inputStyles = useThemedStyles(createInputStyles);

  return (
    <View style={[inputStyles.box, styles.box, {borderColor: colors.divider}]}>
      <Icon name="search-outline" size={20} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        style={inputStyles.text}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({box: {minHeight: 50, paddingLeft: 14}});

export default SearchField;
