import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {LANGUAGES, getTranslator} from '.';
import {formatClock} from './formatClock';
import {METRICS, scaleMetric} from '../therapy/metrics';

const createFormatters = language => {
  const {t} = getTranslator(language);
  const localizeDate = date => moment(date).locale(language);
  const numberFormats = [0, 1, 2].map(
    digitCount =>
      new Intl.NumberFormat(LANGUAGES[language].tag, {
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      }),
  );
  const formatNumber = (value, decimalCount = 0) =>
    numberFormats[decimalCount].format(value);

  /** Formats a value that is already in the metric's display unit. */
  const formatScaledMetric = (name, value) => {
    const {unit, decimalCount} = METRICS[name];
    return t(`catalogue.values.${unit}`, {
      value: formatNumber(value, decimalCount),
    });
  };

  return {
    formatNumber,
    formatScaledMetric,
    formatMetric: (name, storedValue) =>
      formatScaledMetric(name, scaleMetric(name, storedValue)),
    formatDate: date => localizeDate(date).format(t('common.formats.date')),
    formatShortDate: date =>
      localizeDate(date).format(t('common.formats.shortDate')),
    formatTime: date => localizeDate(date).format('LT'),
    formatWeekday: date => localizeDate(date).format('dddd'),
    /** `weekdayIndex` is 0 for Monday. */
    formatShortWeekday: weekdayIndex =>
      localizeDate()
        .isoWeekday(weekdayIndex + 1)
        .format('ddd')
        .replace('.', ''),
    formatClock,
    formatError: error =>
      t([`errors.${error.code}`, 'errors.unknown'], {
        count: Math.ceil((error.retryAfter ?? 0) / 60),
      }),
  };
};

const FORMATTERS = Object.fromEntries(
  Object.keys(LANGUAGES).map(language => [
    language,
    createFormatters(language),
  ]),
);

/** Returns the formatters for dates, numbers, metrics and errors in the current language. */
export const useFormat = () => FORMATTERS[useTranslation().i18n.language];
