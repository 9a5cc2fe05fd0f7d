import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Picture from '../../../components/Picture';
import {useTheme} from '../../../src/theme';
import CheckMark from '../../shared/CheckMark';
import PopIn from '../../shared/PopIn';
import TapTile from '../../shared/TapTile';

const MIN_DISPLAY_TEXT_WIDTH_DP = 130;

const TileContent = ({scene, width, isLit, stepNumber, tone}) => {
  if (isLit) {
    return (
      <PopIn>
        <Picture name={scene.picture} size={width * 0.66} />
      </PopIn>
    );
  }
  if (stepNumber !== null) {
    return (
      <AppText
        variant={width >= MIN_DISPLAY_TEXT_WIDTH_DP ? 'display' : 'subtitle'}
        color={tone}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit>
        {stepNumber}
      </AppText>
    );
  }
  return (
    <View style={styles.unlit}>
      <Icon name={scene.icon} size={width * 0.4} color={tone} />
    </View>
  );
};

/** One light. After an answer, `stepNumber` says when it was lit. */
const LightTile = ({number, scene, size, phase, isLit, stepNumber, onTap}) => {
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  const isCorrect = phase === 'correct' && stepNumber !== null;
  const isTappable = phase === 'recall';
  const tone = isCorrect ? 'success' : scene.tone;
  const {background, solid} = tones[tone];
  const isOutlined = isTappable || stepNumber !== null;
  const unlitStyle = {
    borderRadius: size.width / 5,
    borderColor: isOutlined ? solid : background,
    backgroundColor: isTappable ? colors.surface : background,
  };
  const litStyle = {
    borderColor: colors.accent,
    backgroundColor: solid,
    boxShadow: `0 0 20px 4px ${colors.accent}`,
  };

  return (
    <TapTile
      label={t(`cognitive.sequenceRecall.${isLit ? 'litTile' : 'tile'}`, {
        number,
      })}
      disabled={!isTappable}
      onTap={onTap}
      style={[styles.tile, size, unlitStyle, isLit && litStyle]}>
      <TileContent
        scene={scene}
        width={size.width}
        isLit={isLit}
        stepNumber={stepNumber}
        tone={tone}
      />
      {isCorrect && (
        <CheckMark parentSize={size.width * 0.8} inset={size.width / 16} />
      )}
    </TapTile>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', borderWidth: 3},
  unlit: {opacity: 0.45},
});

export default LightTile;
