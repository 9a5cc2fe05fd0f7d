import {useTranslation} from 'react-i18next';

import EqualColumns from '../../../../components/EqualColumns';
import StatTile from '../../../../components/StatTile';
import {useFormat} from '../../../../src/locales/useFormat';
import {convertToMinutes} from '../../../../src/therapy/sessions';

const NO_VALUE = '–';

const WeekStats = ({patient}) => {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const {adherencePercent, recentDurationSec, recentMeanEffort} = patient;

  return (
    <EqualColumns>
      <StatTile
        value={adherencePercent === null ? NO_VALUE : `${adherencePercent}%`}
        label={t('patientDetail.stats.adherence')}
      />
      <StatTile
        value={convertToMinutes(recentDurationSec)}
        label={t('patientDetail.stats.minutes')}
      />
      <StatTile
        value={
          recentMeanEffort === null
            ? NO_VALUE
            : formatNumber(recentMeanEffort, 1)
        }
        label={t('patientDetail.stats.effort')}
      />
    </EqualColumns>
  );
};

export default WeekStats;
