import {StyleSheet, View} from 'react-native';

import {useThemedStyles} from '../../src/theme';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Touchable from '../Touchable';

/** The whole row is the switch: the system's own is too small for an unsteady hand. */
const SwitchField = ({label, hint, value, onChange}) => {
  const styles = useThemedStyles(createStyles);
  const indicator = (
    <View style={[styles.track, value && styles.activeTrack]}>
      <View style={styles.thumb}>
        {value && <Icon name="checkmark" size={16} color="link" />}
      </View>
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}>
      <ListRow
        title={label}
        titleVariant="label"
        subtitle={hint}
        trailing={indicator}
      />
    </Touchable>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    track: {
      width: 52,
      padding: 4,
      borderRadius: 16,
      backgroundColor: colors.outline,
    },
    activeTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
    thumb: {
      width: 24,
      height: 24,
      borderRadius: 12,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.surface,
    },
  });

export default SwitchField;
