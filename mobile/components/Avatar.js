import {sum} from 'd3-array';
import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import {useTheme} from '../src/theme';

const TONES = ['speech', 'cognitive', 'motor', 'warning', 'primary'];

const getInitials = name => {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0]);
  return (
    initials.length > 1 ? initials[0] + initials.at(-1) : initials[0]
  ).toUpperCase();
};

const Avatar = ({name}) => {
  const tone =
    TONES[sum(name, character => character.codePointAt(0)) % TONES.length];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {backgroundColor: useTheme().tones[tone].background},
      ]}>
      <AppText
        variant="label"
        color={tone}
        allowFontScaling={false}
        style={styles.initials}>
        {getInitials(name)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    width: 46,
    height: 46,
    borderRadius: 23,
    alignItems: 'center',
    justifyContent: 'center',
  },
  initials: {fontSize: 16, lineHeight: 22},
});

export default Avatar;
