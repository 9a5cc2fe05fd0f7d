import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';
import ItemRow from './ItemRow';
import {useTheme} from '../src/theme';

/** A screen's title, with a back button if `onBack` is given, and `children` as actions. */
const ScreenHeader = ({title, subtitle, onBack, children}) => {
  const {t} = useTranslation();
  const {isPatient, isCramped} = useTheme();
  const isCompact = isCramped || (onBack && (!isPatient || Boolean(children)));
  const backButton = onBack && (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => onBack()}
    />
  );

  return (
    <ItemRow leading={backButton} trailing={children} style={styles.header}>
      <AppText variant={isCompact ? 'subtitle' : 'title'} role="heading">
        {title}
      </AppText>
      {subtitle && (
        <AppText variant={isCompact ? 'caption' : 'body'} color="secondaryText">
          {subtitle}
        </AppText>
      )}
    </ItemRow>
  );
};

const styles = StyleSheet.create({header: {minHeight: 48}});

export default ScreenHeader;
