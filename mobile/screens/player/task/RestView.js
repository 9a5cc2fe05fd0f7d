import {useTranslation} from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';

/** The rest between two rounds. The clock does not run meanwhile. */
const RestView = ({player}) => {
  const {t} = useTranslation();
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
      <EmptyState
        picture="herb"
        tone="motor"
        title={t('player.round.title', {
          number: player.exerciseProps.roundIndex,
        })}
        message={t('player.round.message')}
      />
    </Screen>
  );
};

export default RestView;
