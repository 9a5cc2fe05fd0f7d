import {StyleSheet} from 'react-native';

import AppText from './AppText';
import ItemRow from './ItemRow';
import {useTheme} from '../src/theme';

/** A title and a subtitle between optional `leading` and `trailing` elements. */
const ListRow = ({
  leading,
  title,
  titleVariant,
  subtitle,
  subtitleColor = 'secondaryText',
  trailing,
}) => {
  const {isPatient} = useTheme();
  return (
    <ItemRow leading={leading} trailing={trailing} style={styles.row}>
      <AppText variant={titleVariant ?? (isPatient ? 'heading' : 'label')}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant={isPatient ? 'body' : 'caption'} color={subtitleColor}>
          {subtitle}
        </AppText>
      )}
    </ItemRow>
  );
};

const styles = StyleSheet.create({row: {minHeight: 48}});

export default ListRow;
