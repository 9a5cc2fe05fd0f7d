import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import Picture from '../../../components/Picture';
import {useThemedStyles} from '../../../src/theme';
import CheckMark from '../../shared/CheckMark';
import {getCircleStyle} from '../../shared/circleStyle';
import PopIn from '../../shared/PopIn';
import TapTile from '../../shared/TapTile';
import {getStimulusLabelKey} from '../stimulusScenes';

const ScanItem = ({
  item,
  picture,
  isSelected,
  isBoardOver,
  disabled,
  onTap,
}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isTarget = item.kind === 'target';
  const isFound = isTarget && isSelected;

  return (
    <TapTile
      label={t(
        isFound
          ? 'cognitive.visualScanning.found'
          : getStimulusLabelKey(item.kind),
      )}
      disabled={disabled || isSelected}
      onTap={onTap}
      style={[styles.tile, getCircleStyle(item)]}>
      <PopIn
        style={[
          styles.disc,
          isFound && styles.found,
          isTarget && !isSelected && isBoardOver && styles.missed,
          !isTarget && (isSelected || isBoardOver) && styles.dismissed,
        ]}>
        <Picture name={picture} size={item.diameter * 0.64} />
      </PopIn>
      {isFound && <CheckMark parentSize={item.diameter} />}
    </TapTile>
  );
};

const createStyles = ({colors, tones, radii}) =>
  StyleSheet.create({
    tile: {position: 'absolute', padding: 2},
    disc: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.surface,
    },
    found: {
      borderWidth: 3,
      borderColor: tones.success.solid,
      backgroundColor: tones.success.background,
    },
    // Not a boxShadow, which Android draws only from version 9.
    missed: {
      outlineWidth: 6,
      outlineStyle: 'solid',
      outlineColor: colors.accent,
    },
    dismissed: {opacity: 0.3},
  });

export default ScanItem;
