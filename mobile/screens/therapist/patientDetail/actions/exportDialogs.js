import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Chip from '../../../../components/Chip';
import ConfirmDialog from '../../../../components/ConfirmDialog';
import DateField from '../../../../components/fields/DateField';
import {Row} from '../../../../components/layout';
import {useSharePatientFile} from '../../../../src/hooks/sharing';
import {addDays, getLocalDate} from '../../../../src/schedule/dates';

const getRecentPeriod = weekCount => {
  const endDate = getLocalDate();
  return {startDate: addDays(endDate, 1 - 7 * weekCount), endDate};
};

/** Asks for a period, and hands the file of `fileKind` to the share sheet. */
const ExportDialog = ({fileKind, patient, onClose}) => {
  const {t} = useTranslation();
  const sharing = useSharePatientFile(patient, fileKind);
  const [periodName, setPeriodName] = useState('fourWeeks');
  const [customPeriod, setCustomPeriod] = useState(() => getRecentPeriod(4));
  const periods = {
    fourWeeks: getRecentPeriod(4),
    twelveWeeks: getRecentPeriod(12),
    all: {},
    custom: customPeriod,
  };
  const isCustom = periodName === 'custom';
  const isReversed = isCustom && customPeriod.endDate < customPeriod.startDate;

  const bindDateField = name => ({
    label: t(`records.period.${name}`),
    value: customPeriod[name],
    onChange: value => setCustomPeriod({...customPeriod, [name]: value}),
    maximumDate: new Date(),
  });

  const shareFile = () => {
    if (!isReversed) {
      sharing.mutate(periods[periodName], {onSuccess: onClose});
    }
  };

  return (
    <ConfirmDialog
      title={t(`records.${fileKind}.title`)}
      message={t(`records.${fileKind}.message`)}
      confirmLabel={t(`records.${fileKind}.share`)}
      mutation={sharing}
      onConfirm={shareFile}
      onClose={onClose}>
      <Row
        gap={6}
        wrap
        role="radiogroup"
        aria-label={t('records.period.label')}>
        {Object.keys(periods).map(name => (
          <Chip
            key={name}
            label={t(`records.period.${name}`)}
            isSelected={name === periodName}
            onPress={() => setPeriodName(name)}
          />
        ))}
      </Row>
      {isCustom && (
        <>
          <DateField {...bindDateField('startDate')} />
          <DateField
            {...bindDateField('endDate')}
            error={isReversed && t('records.period.reversed')}
          />
        </>
      )}
    </ConfirmDialog>
  );
};

export const ReportDialog = props => (
  <ExportDialog {...props} fileKind="report" />
);

export const SessionExportDialog = props => (
  <ExportDialog {...props} fileKind="sessions" />
);
