import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import Picture from '../../components/Picture';
import {useLayoutSize} from '../../components/useLayoutSize';
import {useTheme, useThemedStyles} from '../../src/theme';

/** A path over hills that leads home. */
const WelcomeIllustration = () => {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const [size, onLayout] = useLayoutSize();

  return (
    <View aria-hidden onLayout={onLayout} style={styles.frame}>
      {size && (
        <>
          <Svg {...size} viewBox="0 0 350 200" style={styles.landscape}>
            <Circle cx={284} cy={54} r={30} fill={colors.accent} />
            <Path
              d="M0 122Q90 62 190 108T350 82V200H0Z"
              fill={colors.hero}
              fillOpacity={0.25}
            />
            <Path
              d="M0 154Q110 114 220 142T350 128V200H0Z"
              fill={colors.hero}
              fillOpacity={0.42}
            />
            <Path
              d="M100 200C160 178 240 184 220 156S196 120 268 122"
              fill="none"
              stroke={colors.onHero}
              strokeWidth={9}
              strokeLinecap="round"
              strokeDasharray="0.1 18"
            />
          </Svg>
          <View style={styles.tree}>
            <Picture name="deciduous-tree" size={size.width * 0.24} />
          </View>
          <View style={styles.house}>
            <Picture name="house-with-garden" size={size.width * 0.17} />
          </View>
        </>
      )}
    </View>
  );
};

const createStyles = ({tones, radii}) =>
  StyleSheet.create({
    frame: {
      aspectRatio: 350 / 200,
      overflow: 'hidden',
      borderRadius: radii.hero,
      backgroundColor: tones.primary.background,
    },
    landscape: {position: 'absolute'},
    tree: {position: 'absolute', left: '8%', top: '34%'},
    house: {position: 'absolute', left: '75%', top: '39%'},
  });

export default WelcomeIllustration;
