import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import {Row} from '../../../components/layout';
import {useQueuedUploads} from '../../../src/context/SyncContext';

const UploadStatus = ({sessionId}) => {
  const {t} = useTranslation();
  const isQueued = useQueuedUploads().some(
    entry => entry.body.id === sessionId,
  );
  return (
    <Row gap={8} aria-live="polite" style={styles.row}>
      <Icon
        name={isQueued ? 'phone-portrait-outline' : 'cloud-done-outline'}
        size={24}
        color="secondaryText"
      />
      <AppText color="secondaryText" style={styles.text}>
        {t(isQueued ? 'player.summary.queued' : 'player.summary.sent')}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {justifyContent: 'center'},
  text: {flexShrink: 1},
});

export default UploadStatus;
