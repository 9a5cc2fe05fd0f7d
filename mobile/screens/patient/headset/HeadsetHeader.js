import {useTranslation} from 'react-i18next';

import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import ItemRow from '../../../components/ItemRow';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {useBackAction} from '../../../src/hooks/useBackAction';
import ListenButton from '../../player/ListenButton';

/** The exercise's name between Back and Listen. A screen reader announces each new `spokenText`. */
const HeadsetHeader = ({assignment, spokenText, onBack}) => {
  const {t} = useTranslation();
  const {profile, planItem} = assignment;
  useBackAction(onBack);
  useAnnouncement(spokenText);

  return (
    <ItemRow
      leading={
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => onBack()}
        />
      }
      trailing={
        <ListenButton text={spokenText} isAutomatic={profile.aphasiaSupport} />
      }>
      <AppText
        variant="label"
        color="secondaryText"
        align="center"
        numberOfLines={2}>
        {t(`catalogue.titles.${planItem.exerciseId}`)}
      </AppText>
    </ItemRow>
  );
};

export default HeadsetHeader;
