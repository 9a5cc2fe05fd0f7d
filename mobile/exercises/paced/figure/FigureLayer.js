import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import SvgShapes from './SvgShapes';
import {interpolateSamples} from './tracks';

/** One rigid part. It is drawn once, and only its view's transform changes. */
const FigureLayer = ({part: {bounds, shapes}, track, viewBox, sampleIndex}) => {
  const {scale} = viewBox;
  const frameStyle = {
    left: (bounds.x - viewBox.x) * scale,
    top: (bounds.y - viewBox.y) * scale,
    width: bounds.width * scale,
    height: bounds.height * scale,
    transformOrigin: [-bounds.x * scale, -bounds.y * scale, 0],
  };
  const motionStyle = useAnimatedStyle(() => {
    const index = sampleIndex.value;
    return {
      transform: [
        {translateX: interpolateSamples(track.x, index) * scale},
        {translateY: interpolateSamples(track.y, index) * scale},
        {rotate: `${interpolateSamples(track.angle, index)}deg`},
        {scaleY: interpolateSamples(track.scaleY, index)},
      ],
    };
  });

  return (
    <Animated.View style={[styles.layer, frameStyle, motionStyle]}>
      <SvgShapes shapes={shapes} bounds={bounds} scale={scale} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({layer: {position: 'absolute'}});

export default FigureLayer;
