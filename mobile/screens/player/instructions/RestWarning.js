import {useTranslation} from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ListenButton from '../ListenButton';

/** Comes before the instructions of an exercise that has an open pain alert. */
const RestWarning = ({assignment: {profile, planItem}, onContinue, onBack}) => {
  const {t} = useTranslation();
  const title = t('player.restWarning.title');
  const message = t('player.restWarning.message');

  const header = (
    <ScreenHeader
      title={t(`catalogue.titles.${planItem.exerciseId}`)}
      onBack={onBack}>
      <ListenButton
        text={`${title}. ${message}`}
        isAutomatic={profile.aphasiaSupport}
      />
    </ScreenHeader>
  );
  const footer = (
    <>
      <Button
        icon="cafe"
        label={t('player.restWarning.rest')}
        onPress={() => onBack()}
      />
      <Button
        variant="outline"
        isSecondary
        icon="play-outline"
        label={t('player.restWarning.continue')}
        onPress={onContinue}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <EmptyState
        picture="adhesive-bandage"
        tone="warning"
        title={title}
        message={message}
      />
    </Screen>
  );
};

export default RestWarning;
