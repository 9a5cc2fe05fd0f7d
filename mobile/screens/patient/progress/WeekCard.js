import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import BarChart from '../../../components/BarChart';
import Card from '../../../components/Card';
import {useLocalDate} from '../../../src/hooks/useLocalDate';
import {useFormat} from '../../../src/locales/useFormat';

const WeekCard = ({week, gainMinutes}) => {
  const {t} = useTranslation();
  const {formatWeekday, formatShortWeekday} = useFormat();
  const today = useLocalDate();
  const formatMinutes = count => t('common.minutes', {count});

  return (
    <Card>
      <View accessible>
        <AppText color="secondaryText">{t('progress.thisWeek')}</AppText>
        <AppText variant="title">{formatMinutes(week.minutes)}</AppText>
      </View>
      <BarChart
        bars={week.days.map((day, weekdayIndex) => ({
          label: formatShortWeekday(weekdayIndex),
          value: day.minutes,
          isCurrent: day.localDate === today,
        }))}
        description={week.days
          .filter(day => day.localDate <= today || day.minutes > 0)
          .map(
            day =>
              `${formatWeekday(day.localDate)}: ${formatMinutes(day.minutes)}`,
          )
          .join(', ')}
      />
      {gainMinutes > 0 && (
        <Banner
          tone="success"
          icon="trending-up"
          message={t('progress.gain', {count: gainMinutes})}
        />
      )}
    </Card>
  );
};

export default WeekCard;
