import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {useTheme, useThemedStyles} from '../../src/theme';
import TapTile from '../shared/TapTile';

const OPTIONS = [
  {rating: 'notYet', icon: 'refresh', tone: 'neutral'},
  {rating: 'almost', icon: 'contrast', tone: 'warning'},
  {rating: 'saidIt', icon: 'checkmark-circle', tone: 'success'},
];

const SelfRating = ({selectedRating, disabled, onRate}) => {
  const {t} = useTranslation();
  const {tones, isCramped, neglectSide} = useTheme();
  const styles = useThemedStyles(createStyles);

  const getColorStyle = (tone, isSelected) => ({
    backgroundColor: tones[tone].background,
    borderColor: isSelected ? tones[tone].solid : tones[tone].background,
  });

  return (
    <View
      role="group"
      aria-label={t('speech.ratingQuestion')}
      style={styles.options}>
      {OPTIONS.map(({rating, icon, tone}) => (
        <TapTile
          key={rating}
          label={t(`speech.ratings.${rating}`)}
          disabled={disabled}
          onTap={() => onRate(rating)}
          style={[
            styles.option,
            neglectSide ? styles.stacked : styles.sideBySide,
            getColorStyle(tone, rating === selectedRating),
            disabled && rating !== selectedRating && styles.disabled,
          ]}>
          <Icon name={icon} size={26} color={tone} />
          <AppText
            variant={isCramped ? 'captionLabel' : 'label'}
            color={tone}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}>
            {t(`speech.ratings.${rating}`)}
          </AppText>
        </TapTile>
      ))}
    </View>
  );
};

const createStyles = ({
  radii,
  isCramped,
  neglectSide,
  controlHeight,
  secondaryControlHeight,
}) =>
  StyleSheet.create({
    options: neglectSide
      ? {flexShrink: 1, gap: 6}
      : {flexDirection: 'row', gap: 8},
    option: {
      flexShrink: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderRadius: radii.card,
    },
    sideBySide: {
      flexGrow: 1,
      // Large labels need unequal widths.
      flexBasis: isCramped ? 'auto' : 0,
      minWidth: controlHeight,
      minHeight: controlHeight + 12,
    },
    stacked: {flexDirection: 'row', gap: 8, height: secondaryControlHeight},
    label: {maxWidth: '100%'},
    disabled: {opacity: 0.45},
  });

export default SelfRating;
