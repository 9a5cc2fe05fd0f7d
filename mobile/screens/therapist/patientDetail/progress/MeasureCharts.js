import {useTranslation} from 'react-i18next';

import AppText from '../../../../components/AppText';
import Badge from '../../../../components/Badge';
import {Column, Row} from '../../../../components/layout';
import LineChart from '../../../../components/LineChart';
import {useFormat} from '../../../../src/locales/useFormat';
import {useTheme} from '../../../../src/theme';
import {buildDeviceSeries} from '../../../../src/therapy/deviceSeries';
import DeviceBadge from '../../DeviceBadge';

const CHART_HEIGHT_DP = 160;

const SeriesChart = ({measure, series: {points, levelChanges}}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const {textScale} = useTheme();
  const {formatValue, range, target} = measure;
  const [first, last] = [points[0], points.at(-1)];

  const describePoint = ({value, localDate, level}) =>
    t('patientDetail.progress.point', {
      // A harder level looks like a decline, so a comparison across levels names them.
      context: first.level === last.level ? undefined : 'level',
      value: formatValue(value),
      date: formatShortDate(localDate),
      level,
    });
  const sentence = t(
    first === last
      ? 'patientDetail.progress.single'
      : 'patientDetail.progress.change',
    {first: describePoint(first), last: describePoint(last)},
  );

  return (
    <>
      <LineChart
        points={points.map(({timeMs, value, localDate}) => ({
          x: timeMs,
          y: value,
          label: formatShortDate(localDate),
        }))}
        description={`${measure.label}: ${sentence}`}
        formatValue={formatValue}
        range={range}
        height={CHART_HEIGHT_DP * textScale}
        reference={
          target && {
            y: target,
            label: t('patientDetail.progress.target', {target}),
          }
        }
        markers={levelChanges.map(({timeMs, level}) => ({
          x: timeMs,
          label: t('common.level', {level}),
        }))}
      />
      <AppText aria-hidden variant="caption">
        {sentence}
      </AppText>
    </>
  );
};

/** One chart of `measure` for each device that recorded it. */
const MeasureCharts = ({measure, sessions}) => {
  const {t} = useTranslation();
  const allSeries = buildDeviceSeries(sessions, measure.getValue);
  const hasHeadset = allSeries.some(({device}) => device === 'headset');

  return allSeries.map(series => (
    <Column key={series.device} gap={8}>
      {(hasHeadset || measure.isSelfReported) && (
        <Row gap={6} wrap>
          {hasHeadset && <DeviceBadge device={series.device} />}
          {measure.isSelfReported && (
            <Badge
              tone="information"
              icon="person"
              label={t('patientDetail.selfReported')}
            />
          )}
        </Row>
      )}
      <SeriesChart measure={measure} series={series} />
    </Column>
  ));
};

export default MeasureCharts;
