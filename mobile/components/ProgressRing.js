import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useTheme} from '../src/theme';

/** A ring filled to `progress`, from 0 to 1, around `children`. */
const ProgressRing = ({
  progress,
  size,
  thickness,
  color,
  trackColor,
  children,
}) => {
  const {colors} = useTheme();
  const radius = (size - thickness) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth: thickness,
  };

  return (
    <View style={[styles.container, {width: size, height: size}]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={trackColor ?? colors.divider} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={color ?? colors.primary}
              strokeLinecap="round"
              strokeDasharray={[
                circumference * Math.min(progress, 1),
                circumference,
              ]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});

export default ProgressRing;
