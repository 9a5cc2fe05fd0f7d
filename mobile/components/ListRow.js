import {StyleSheet} from 'react-native';

import AppText from './AppText';
import {Column, Row} from './layout';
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
    <Row style={styles.row}>
      {leading}
      <Column gap={0} fill>
        <AppText variant={titleVariant ?? (isPatient ? 'heading' : 'label')}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant={isPatient ? 'body' : 'caption'}
            color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
    </Row>
  );
};

const styles = StyleSheet.create({row: {minHeight: 48}});

export default ListRow;
