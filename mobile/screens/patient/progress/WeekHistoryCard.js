import {useTranslation} from 'react-i18next';

import AppText from '../../../components/AppText';
import BarChart from '../../../components/BarChart';
import Card from '../../../components/Card';
import {useFormat} from '../../../src/locales/useFormat';

const WeekHistoryCard = ({weeks}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const bars = weeks.map(week => ({
    label: formatShortDate(week.startDate),
    value: week.minutes,
    isCurrent: week === weeks.at(-1),
  }));

  return (
    <Card>
      <AppText variant="heading" role="heading">
        {t('progress.history.title')}
      </AppText>
      <BarChart
        bars={bars}
        description={bars
          .map(({label, value}) =>
            t('progress.history.week', {date: label, count: value}),
          )
          .join(', ')}
      />
    </Card>
  );
};

export default WeekHistoryCard;
