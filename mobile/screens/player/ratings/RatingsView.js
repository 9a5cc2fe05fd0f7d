import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '../../../components/Button';
import ErrorBanner from '../../../components/ErrorBanner';
import {Column, Row} from '../../../components/layout';
import ProgressBar from '../../../components/ProgressBar';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {useSaveSession} from '../../../src/hooks/sessionRecording';
import {useBackAction} from '../../../src/hooks/useBackAction';
import {useSpeech} from '../../../src/hooks/useSpeech';
import {isLongEnough} from '../../../src/therapy/sessions';
import ListenButton from '../ListenButton';
import FaceScale from './FaceScale';
import PainScale from './PainScale';
import {useAnnouncement} from '../../../components/useAnnouncement';

const listQuestions = (draft, isPainful) => {
  if (!isPainful) {
    return ['effort', 'pain', 'mood'];
  }
  return isLongEnough(draft) ? ['pain', 'effort'] : ['pain'];
};

/** Asks one question a screen about `draft`, stores the session and calls `onSaved` with it. */
const RatingsView = ({draft, profile, isPainful = false, onSaved}) => {
  const {t} = useTranslation();
  const saveSession = useSaveSession();
  const speak = useSpeech();
  const [answers, setAnswers] = useState({});
  const [questionIndex, setQuestionIndex] = useState(0);
  const questions = listQuestions(draft, isPainful);
  const question = questions[questionIndex];
  const isAnswered = question in answers;
  const canSkip = question === 'mood' && !isAnswered;
  const Scale = question === 'pain' ? PainScale : FaceScale;
  const title = t(`player.ratings.${question}.title`);

  const showPreviousQuestion = () =>
    setQuestionIndex(Math.max(0, questionIndex - 1));
  useBackAction(showPreviousQuestion);
  useAnnouncement(title);

  const selectAnswer = value => {
    setAnswers({...answers, [question]: value});
    if (profile.aphasiaSupport) {
      // Odd pain values have no word.
      const word = t(`player.ratings.${question}.answer${value}`, {
        defaultValue: '',
      });
      speak(`${value}, ${word}`);
    }
  };

  const submitAnswer = () => {
    if (questionIndex < questions.length - 1) {
      setQuestionIndex(questionIndex + 1);
    } else {
      saveSession.mutate({...draft, ...answers}, {onSuccess: onSaved});
    }
  };

  const header = (
    <>
      <Row
        gap={6}
        accessible
        role="img"
        aria-label={t('player.ratings.position', {
          number: questionIndex + 1,
          total: questions.length,
        })}>
        {questions.map((name, index) => (
          <Column key={name} fill>
            <ProgressBar progress={index <= questionIndex ? 1 : 0} />
          </Column>
        ))}
      </Row>
      <ScreenHeader
        title={title}
        onBack={questionIndex > 0 ? showPreviousQuestion : undefined}>
        <ListenButton
          text={`${title} ${t(`player.ratings.${question}.spokenHint`)}`}
          isAutomatic={profile.aphasiaSupport}
        />
      </ScreenHeader>
    </>
  );
  const footer = (
    <>
      <ErrorBanner error={saveSession.error && {code: 'save_failed'}} />
      <Button
        variant={canSkip ? 'tonal' : 'primary'}
        label={t(canSkip ? 'player.ratings.skip' : 'common.next')}
        trailingIcon="arrow-forward"
        disabled={!isAnswered && !canSkip}
        isLoading={saveSession.isPending}
        onPress={submitAnswer}
      />
    </>
  );

  return (
    <Screen key={question} header={header} footer={footer}>
      <Scale
        question={question}
        value={answers[question]}
        onChange={selectAnswer}
      />
    </Screen>
  );
};

export default RatingsView;
