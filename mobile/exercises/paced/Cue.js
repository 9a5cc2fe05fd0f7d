import {StyleSheet} from 'react-native';

import AppText from '../../components/AppText';
import {Row} from '../../components/layout';
import {useTheme} from '../../src/theme';

/** The word for the current phase. Its height is constant, so the figure never resizes in a set. */
const Cue = ({text, tone, children}) => {
  const {tones, radii, isTablet} = useTheme();
  const shapeStyle = {
    minHeight: isTablet ? 160 : 80,
    borderRadius: radii.hero,
    backgroundColor: tones[tone].background,
  };
  return (
    <Row style={[styles.cue, shapeStyle]}>
      <AppText
        variant="title"
        color={tone}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        aria-live="polite"
        style={[styles.text, isTablet && styles.tabletText]}>
        {text}
      </AppText>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  cue: {justifyContent: 'center', paddingHorizontal: 8},
  text: {flexShrink: 1},
  // Above every text size setting, and the longest cue still fits the panel.
  tabletText: {fontSize: 64, lineHeight: 80},
});

export default Cue;
