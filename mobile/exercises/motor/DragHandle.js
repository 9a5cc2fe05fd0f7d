import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';

import Picture from '../../components/Picture';
import {useTheme} from '../../src/theme';
import {getCircleStyle} from '../shared/circleStyle';

/** The raised disc that the finger moves. Its centre is at the origin, and `style` translates it. */
const DragHandle = ({diameter, picture, tone, style}) => {
  const {t} = useTranslation();
  const {colors, tones, isDark} = useTheme();
  const colorStyle = {
    // The lightest thing on the board in both colour schemes.
    backgroundColor: isDark ? colors.text : colors.surface,
    boxShadow: `0 3px 14px ${tones[tone].foreground}66`,
  };

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('motor.handle')}
      style={[
        styles.handle,
        getCircleStyle({x: 0, y: 0, diameter}),
        colorStyle,
        style,
      ]}>
      <Picture name={picture} size={diameter * 0.68} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default DragHandle;
