import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';
import ItemRow from './ItemRow';
import {Column} from './layout';
import {useTheme} from '../src/theme';

/** A screen's title, with a back button if `onBack` is given, and `children` as actions. */
const ScreenHeader = ({title, subtitle, onBack, children}) => {
  const {t} = useTranslation();
  const {isPatient, isCramped} = useTheme();
  const isCompact = isCramped || (onBack && (!isPatient || Boolean(children)));
  // A therapist's titles have longer words.
  const compactVariant =
    isCramped && onBack && !isPatient ? 'heading' : 'subtitle';
  // Between two buttons, a patient's large text would break inside words.
  const isTitleBelow = isPatient && isCramped && Boolean(onBack && children);

  const backButton = onBack && (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => onBack()}
    />
  );
  const heading = (
    <AppText
      variant={isCompact ? compactVariant : 'title'}
      role="heading"
      // A long patient name must leave height for the content.
      numberOfLines={isPatient ? undefined : 2}>
      {title}
    </AppText>
  );

  return (
    <Column gap={4}>
      <ItemRow leading={backButton} trailing={children} style={styles.row}>
        {!isTitleBelow && heading}
        {subtitle && (
          <AppText
            variant={isCompact ? 'caption' : 'body'}
            color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </ItemRow>
      {isTitleBelow && heading}
    </Column>
  );
};

const styles = StyleSheet.create({row: {minHeight: 48}});

export default ScreenHeader;
