import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../../components/AppText';
import ProgressRing from '../../../components/ProgressRing';
import {useTheme} from '../../../src/theme';

const LOW_ADHERENCE_PERCENT = 50;

const AdherenceRing = ({percent, isPlanNew}) => {
  const {t} = useTranslation();
  const {tones} = useTheme();

  if (percent === null) {
    return (
      <AppText variant="caption" color="secondaryText">
        {t('patients.noPlan')}
      </AppText>
    );
  }
  // A first week cannot be complete yet, so a low figure is no warning.
  const tone =
    percent < LOW_ADHERENCE_PERCENT && !isPlanNew ? 'warning' : 'success';
  return (
    <ProgressRing
      progress={percent / 100}
      size={54}
      thickness={5}
      color={tones[tone].solid}>
      <AppText
        variant="label"
        aria-label={t('patients.adherenceLabel', {percent})}
        allowFontScaling={false}
        style={styles.percent}>
        {percent}%
      </AppText>
    </ProgressRing>
  );
};

const styles = StyleSheet.create({percent: {fontSize: 13, lineHeight: 18}});

export default AdherenceRing;
