import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Picture from '../../../components/Picture';
import {useInterruptedSessions} from '../../../src/hooks/sessionRecording';
import {useTheme} from '../../../src/theme';
import {convertToMinutes, isLongEnough} from '../../../src/therapy/sessions';

/** Offers to rate and save the oldest session that a crash interrupted. */
const InterruptedSessionCard = () => {
  const {t} = useTranslation();
  const {isCramped} = useTheme();
  const navigation = useNavigation();
  const [draft] = useInterruptedSessions();
  if (!draft) {
    return null;
  }
  const exerciseTitle = t(`catalogue.titles.${draft.exerciseId}`);
  const minutesText = t('common.minutes', {
    count: convertToMinutes(draft.durationSec),
  });

  return (
    <Card tone="warning">
      <ListRow
        leading={!isCramped && <Picture name="stopwatch" size={48} />}
        title={t('today.interrupted.title')}
        subtitle={
          isLongEnough(draft)
            ? `${exerciseTitle}\n${minutesText}`
            : exerciseTitle
        }
      />
      <Button
        icon="checkmark-circle"
        label={t('today.interrupted.action')}
        onPress={() =>
          navigation.navigate('Ratings', {draft, isPainful: draft.isPainful})
        }
      />
    </Card>
  );
};

export default InterruptedSessionCard;
