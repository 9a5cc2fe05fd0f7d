import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import Picture from '../../components/Picture';
import {useTheme} from '../../src/theme';
import {getCircleStyle} from '../shared/circleStyle';

const APPEAR_DURATION_MS = 150;

const TapTarget = ({target, scene}) => {
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  const {solid} = tones[scene.tone];
  const scale = useSharedValue(0.7);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.value}],
  }));

  useEffect(() => {
    scale.value = withTiming(1, {duration: APPEAR_DURATION_MS});
  }, [scale]);

  const colorStyle = {
    borderColor: solid,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 ${Math.min(10, target.diameter / 8)}px ${solid}26`,
  };

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('motor.targetTapping.target')}
      style={[styles.target, getCircleStyle(target), colorStyle, scaleStyle]}>
      <Picture name={scene.picture} size={target.diameter * 0.6} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
  },
});

export default TapTarget;
