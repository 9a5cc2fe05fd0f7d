import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ProgressRing from '../../../components/ProgressRing';
import {useTheme, useThemedStyles} from '../../../src/theme';
import {
  convertToMinutes,
  convertToRemainingMinutes,
} from '../../../src/therapy/sessions';

/** The day's minutes, the patient's goal and Start. Large text omits the ring to keep Start in view. */
const DayCard = ({today, goal, onStart}) => {
  const {t} = useTranslation();
  const {colors, isCramped} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {doneSec, remainingSec} = today;
  const align = isCramped ? 'center' : undefined;

  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        {!isCramped && (
          <ProgressRing
            progress={doneSec / (doneSec + remainingSec)}
            size={96}
            thickness={10}
            color={colors.accent}
            trackColor={colors.heroTrack}>
            <AppText variant="title" color="onHero" maxFontSizeMultiplier={1.2}>
              {convertToMinutes(doneSec)}
            </AppText>
            <AppText
              variant="caption"
              color="onHero"
              maxFontSizeMultiplier={1.2}
              style={styles.unit}>
              {t('common.minuteUnit')}
            </AppText>
          </ProgressRing>
        )}
        <View style={styles.text}>
          <AppText variant="heading" color="onHero" align={align}>
            {t('today.day.remaining', {
              count: convertToRemainingMinutes(remainingSec),
            })}
          </AppText>
          {goal !== '' && (
            <AppText color="onHero" align={align} numberOfLines={4}>
              {t('today.goal', {goal})}
            </AppText>
          )}
        </View>
      </View>
      <Button
        variant="hero"
        icon="play"
        label={t('today.start')}
        onPress={onStart}
      />
    </View>
  );
};

const createStyles = ({colors, radii, isCramped, rowDirection}) =>
  StyleSheet.create({
    card: {
      gap: 16,
      padding: 18,
      borderRadius: radii.hero,
      backgroundColor: colors.hero,
    },
    summary: {
      flexDirection: isCramped ? 'column' : rowDirection,
      alignItems: 'center',
      gap: 16,
    },
    unit: {marginTop: -4},
    text: {flexShrink: 1, gap: 4},
  });

export default DayCard;
