import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import {useThemedStyles} from '../../../src/theme';
import TapTile from '../../shared/TapTile';

const DoneButton = ({disabled, onTap}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const label = t('cognitive.visualScanning.done');
  return (
    <TapTile
      label={label}
      disabled={disabled}
      onTap={onTap}
      style={styles.button}>
      <Icon name="checkmark-done" size={24} color="primary" />
      <AppText variant="label" color="primary" align="center">
        {label}
      </AppText>
    </TapTile>
  );
};

const createStyles = ({colors, radii, secondaryControlHeight}) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      minHeight: secondaryControlHeight,
      paddingHorizontal: 24,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
  });

export default DoneButton;
