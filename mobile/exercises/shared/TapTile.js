import {isRepeatedTouch} from 'exercise-core';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import Animated, {
  makeMutable,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

// A longer touch is a resting hand.
export const MAX_TAP_DURATION_MS = 2500;
const PRESSED_SCALE = 0.95;
const RELEASE_DURATION_MS = 150;
const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

// Shared by all tiles: a tremor's second tap may land on the tile that replaced the first.
const previousTap = makeMutable(null);

/**
 * A control inside an exercise. Unlike Pressable, which follows one finger for
 * the whole screen, it works while a palm rests elsewhere.
 */
const TapTile = ({
  label,
  disabled = false,
  onTap,
  style,
  children,
  ...viewProps
}) => {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.value}],
  }));

  const gesture = useTapGesture({
    enabled: !disabled,
    maxDuration: MAX_TAP_DURATION_MS,
    // An unsteady finger slides, so the tile where it landed counts.
    shouldCancelWhenOutside: false,
    onBegin: () => {
      'worklet';
      scale.value = PRESSED_SCALE;
    },
    onActivate: ({absoluteX, absoluteY}) => {
      'worklet';
      const tap = {x: absoluteX, y: absoluteY, timeMs: performance.now()};
      if (!isRepeatedTouch(tap, previousTap.value)) {
        previousTap.value = tap;
        scheduleOnRN(onTap);
      }
    },
    onFinalize: () => {
      'worklet';
      scale.value = withTiming(1, {duration: RELEASE_DURATION_MS});
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={label}
        aria-disabled={disabled}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => !disabled && onTap()}
        {...viewProps}
        style={[style, pressStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
};

export default TapTile;
