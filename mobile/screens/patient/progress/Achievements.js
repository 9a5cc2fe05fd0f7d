import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import EqualColumns from '../../../components/EqualColumns';
import {Row} from '../../../components/layout';
import Picture from '../../../components/Picture';
import {useFormat} from '../../../src/locales/useFormat';

const Achievement = ({picture, value, label}) => (
  <Card
    accessible
    role="img"
    aria-label={`${value} ${label}`}
    style={styles.card}>
    <Row gap={8}>
      <Picture name={picture} size={32} />
      <AppText variant="heading" style={styles.value}>
        {value}
      </AppText>
    </Row>
    <AppText variant="caption" color="secondaryText" align="center">
      {label}
    </AppText>
  </Card>
);

const Achievements = ({streakDayCount, repetitionCount}) => {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  return (
    <EqualColumns gap={12}>
      <Achievement
        picture="fire"
        value={t('common.days', {count: streakDayCount})}
        label={t('progress.streak')}
      />
      <Achievement
        picture="flexed-biceps"
        value={formatNumber(repetitionCount)}
        label={t('progress.repetitions', {count: repetitionCount})}
      />
    </EqualColumns>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1, alignItems: 'center', gap: 4, paddingHorizontal: 6},
  value: {flexShrink: 1},
});

export default Achievements;
