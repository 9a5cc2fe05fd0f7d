import {useTranslation} from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {useAutomaticSpeech} from '../../../src/hooks/useSpeech';

/** The rest between two rounds. The clock does not run meanwhile. */
const RestView = ({assignment, player}) => {
  const {t} = useTranslation();
  const title = t('player.round.title', {
    number: player.exerciseProps.roundIndex,
  });
  const message = t('player.round.message');
  useAutomaticSpeech(`${title}. ${message}`, assignment.profile.aphasiaSupport);
  useAnnouncement(`${title}. ${message}`);

  const footer = (
    <>
      <Button
        icon="play"
        label={t('player.round.next')}
        onPress={player.resume}
      />
      <Button
        variant="tonal"
        isSecondary
        icon="pause"
        label={t('player.pause.action')}
        onPress={player.pause}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <EmptyState picture="herb" tone="motor" title={title} message={message} />
    </Screen>
  );
};

export default RestView;
