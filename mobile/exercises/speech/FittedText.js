import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {LINE_HEIGHT_EM, fitFontSize} from './fitFontSize';
import AppText from '../../components/AppText';
import {useLayoutSize} from '../../components/useLayoutSize';
import {useTheme} from '../../src/theme';
import PopIn from '../shared/PopIn';

/** Shows `text` as large as the box that `style` sizes allows, up to the scaled `maxFontSize`. */
const FittedText = ({
  text,
  maxFontSize,
  letterSpacingEm = 0,
  style,
  ...textProps
}) => {
  const {textScale} = useTheme();
  const {fontScale} = useWindowDimensions();
  const [box, onLayout] = useLayoutSize();

  const getFontStyle = () => {
    const fontSize = fitFontSize({
      text,
      box,
      maxFontSize: maxFontSize * textScale * fontScale,
      letterSpacingEm,
    });
    return {
      fontSize,
      lineHeight: fontSize * LINE_HEIGHT_EM,
      letterSpacing: fontSize * letterSpacingEm,
    };
  };

  return (
    <View aria-live="polite" onLayout={onLayout} style={style}>
      {box && (
        <PopIn key={text} style={styles.content}>
          <AppText
            variant="heading"
            align="center"
            allowFontScaling={false}
            android_hyphenationFrequency="none"
            {...textProps}
            style={getFontStyle()}>
            {text}
          </AppText>
        </PopIn>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  content: {position: 'absolute', inset: 0, justifyContent: 'center'},
});

export default FittedText;
