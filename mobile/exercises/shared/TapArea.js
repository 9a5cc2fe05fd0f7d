import {View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';

import {MAX_TAP_DURATION_MS} from './TapTile';

/**
 * Makes the button in `children` work while a palm rests on the screen, when
 * Android gives a Pressable no touch. Without a palm both may report the same
 * tap, so `onTap` must be idempotent.
 */
const TapArea = ({onTap, children}) => {
  const gesture = useTapGesture({
    maxDuration: MAX_TAP_DURATION_MS,
    runOnJS: true,
    onActivate: () => onTap(),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
};

export default TapArea;
