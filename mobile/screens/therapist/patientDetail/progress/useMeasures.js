import {useTranslation} from 'react-i18next';

import {useCatalogue} from '../../../../src/hooks/catalogue';
import {useFormat} from '../../../../src/locales/useFormat';
import {
  METRICS,
  isSelfReportedMetric,
  scaleMetric,
} from '../../../../src/therapy/metrics';

const RATING_RANGES = {effort: [1, 5], pain: [0, 10]};

/**
 * Returns what can be charted for `sessions`, which are of one exercise: each
 * metric that they recorded, then effort and pain.
 */
export const useMeasures = sessions => {
  const {t} = useTranslation();
  const {formatNumber, formatScaledMetric} = useFormat();
  const exercise = useCatalogue()[sessions[0].exerciseId];

  const describeMetric = name => ({
    name,
    label: t(`catalogue.metrics.${name}`),
    caption: [
      t(`patientDetail.progress.units.${METRICS[name].unit}`),
      t(`patientDetail.progress.better.${METRICS[name].better}`),
    ].join(' · '),
    range: METRICS[name].range,
    target: name === 'score' ? exercise.targetScore : undefined,
    isSelfReported: isSelfReportedMetric(exercise, name),
    getValue: ({metrics}) =>
      name in metrics ? scaleMetric(name, metrics[name]) : undefined,
    formatValue: value => formatScaledMetric(name, value),
  });

  const describeRating = ([name, [min, max]]) => ({
    name,
    label: t(`patientDetail.session.${name}`),
    caption: t('patientDetail.progress.scale', {min, max}),
    range: [min, max],
    isSelfReported: true,
    getValue: session => session[name],
    formatValue: value => formatNumber(value),
  });

  return [
    ...exercise.metrics
      .filter(name => sessions.some(({metrics}) => name in metrics))
      .map(describeMetric),
    ...Object.entries(RATING_RANGES).map(describeRating),
  ];
};
