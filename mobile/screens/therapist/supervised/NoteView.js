import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import EqualColumns from '../../../components/EqualColumns';
import ExerciseTile from '../../../components/ExerciseTile';
import TextField from '../../../components/fields/TextField';
import {Row} from '../../../components/layout';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import StatTile from '../../../components/StatTile';
import {useIsKeyboardVisible} from '../../../components/useIsKeyboardVisible';
import {useCatalogue} from '../../../src/hooks/catalogue';
import {useBackAction} from '../../../src/hooks/useBackAction';
import {useFormat} from '../../../src/locales/useFormat';

const MAX_NOTE_LENGTH = 1000;
const OBSERVATIONS = ['independent', 'verbalCues', 'physicalHelp', 'fatigue'];

const NoteView = ({draft, onSubmit}) => {
  const {t} = useTranslation();
  const {formatClock} = useFormat();
  const exercise = useCatalogue()[draft.exerciseId];
  const isTyping = useIsKeyboardVisible();
  const [note, setNote] = useState('');
  const unusedPhrases = OBSERVATIONS.map(name =>
    t(`supervised.observations.${name}`),
  ).filter(phrase => !note.includes(phrase));

  // Android's back button would otherwise close the app with the typed note.
  useBackAction(() => Keyboard.dismiss());

  const appendPhrase = phrase =>
    setNote(`${note.trim()} ${phrase}.`.trim().slice(0, MAX_NOTE_LENGTH));

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`catalogue.titles.${draft.exerciseId}`)}
          subtitle={t('common.level', {level: draft.level})}>
          <ExerciseTile exercise={exercise} size={56} />
        </ScreenHeader>
      }
      footer={
        <Button
          label={t('supervised.toRatings')}
          trailingIcon="arrow-forward"
          onPress={() => onSubmit(note)}
        />
      }>
      {!isTyping && (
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
      )}
      <Card>
        <TextField
          label={t('supervised.note')}
          hint={t('patients.form.precautionsHint')}
          value={note}
          onChange={setNote}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
        <Row gap={6} wrap>
          {unusedPhrases.map(phrase => (
            <Chip
              key={phrase}
              role="button"
              icon="add"
              label={phrase}
              onPress={() => appendPhrase(phrase)}
            />
          ))}
        </Row>
      </Card>
    </Screen>
  );
};

export default NoteView;
