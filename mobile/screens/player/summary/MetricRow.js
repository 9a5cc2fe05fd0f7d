import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import {useFormat} from '../../../src/locales/useFormat';
import {compareMetric} from '../../../src/therapy/metrics';

const Difference = ({name, value, previousValue}) => {
  const {t} = useTranslation();
  const {formatScaledMetric} = useFormat();
  const {difference, isImproved} = compareMetric(name, value, previousValue);
  const direction = difference > 0 ? 'more' : 'less';
  return (
    <AppText
      variant="caption"
      color={isImproved ? 'success' : 'secondaryText'}
      align="right">
      {t(`player.summary.${difference === 0 ? 'same' : direction}`, {
        amount: formatScaledMetric(name, Math.abs(difference)),
      })}
    </AppText>
  );
};

const MetricRow = ({name, label, value, previousValue}) => {
  const {t} = useTranslation();
  const {formatMetric} = useFormat();
  const hasPrevious = previousValue !== undefined;

  const result = (
    <View>
      <AppText variant="subtitle" align="right">
        {formatMetric(name, value)}
      </AppText>
      {hasPrevious && (
        <Difference name={name} value={value} previousValue={previousValue} />
      )}
    </View>
  );

  return (
    <View accessible>
      <ListRow
        title={label}
        subtitle={
          hasPrevious &&
          t('player.summary.lastTime', {
            value: formatMetric(name, previousValue),
          })
        }
        trailing={result}
      />
    </View>
  );
};

export default MetricRow;
