import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EqualColumns from '../../../components/EqualColumns';
import TextField from '../../../components/fields/TextField';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import StatTile from '../../../components/StatTile';
import {useFormat} from '../../../src/locales/useFormat';

const MAX_NOTE_LENGTH = 1000;

const NoteView = ({draft, onSubmit}) => {
  const {t} = useTranslation();
  const {formatClock} = useFormat();
  const [note, setNote] = useState('');

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`catalogue.titles.${draft.exerciseId}`)}
          subtitle={t('common.level', {level: draft.level})}
        />
      }
      footer={
        <Button
          label={t('supervised.toRatings')}
          trailingIcon="arrow-forward"
          onPress={() => onSubmit(note)}
        />
      }>
      <EqualColumns>
        <StatTile
          value={formatClock(draft.durationSec)}
          label={t('plan.fields.minutes')}
        />
        <StatTile
          value={draft.metrics.score}
          label={t('catalogue.metrics.score')}
        />
        <StatTile
          value={draft.metrics.repetitionCount}
          label={t('supervised.repetitions')}
        />
      </EqualColumns>
      <Card>
        <TextField
          label={t('supervised.note')}
          hint={t('patients.form.precautionsHint')}
          value={note}
          onChange={setNote}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      </Card>
    </Screen>
  );
};

export default NoteView;
