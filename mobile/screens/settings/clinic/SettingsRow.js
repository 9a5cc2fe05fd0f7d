import {StyleSheet, View} from 'react-native';

import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Touchable from '../../../components/Touchable';
import {useThemedStyles} from '../../../src/theme';

/** A setting and its value. With `onPress` it leads to another screen. */
const SettingsRow = ({icon, title, subtitle, onPress}) => {
  const styles = useThemedStyles(createStyles);
  const row = (
    <ListRow
      leading={
        <View style={styles.tile}>
          <Icon name={icon} color="primary" />
        </View>
      }
      title={title}
      subtitle={subtitle}
      trailing={
        onPress && <Icon name="chevron-forward" color="secondaryText" />
      }
    />
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
};

const createStyles = ({tones, radii}) =>
  StyleSheet.create({
    tile: {
      width: 46,
      height: 46,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.field,
      backgroundColor: tones.primary.background,
    },
  });

export default SettingsRow;
