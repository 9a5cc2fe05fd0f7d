import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';

import AppText from './AppText';
import {useAnnouncement} from './useAnnouncement';
import {useThemedStyles} from '../src/theme';
import {useHiddenBackground} from '../src/theme/DialogBackground';
import {useOverlayWidth} from '../src/theme/useOverlayWidth';

/**
 * A modal card, open while it is mounted. Pass `isDismissable={false}` while it
 * holds typed text, so that a stray tap outside cannot discard it.
 */
const Dialog = ({title, message, isDismissable = true, onClose, children}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const width = useOverlayWidth();
  useHiddenBackground();
  useAnnouncement(title);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            dismissable={isDismissable}
            onDismiss={onClose}
            overlayAccessibilityLabel={t('common.close')}
            style={styles.wrapper}
            contentContainerStyle={[styles.card, {width}]}>
            <ScrollView
              role="dialog"
              aria-label={title}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              <AppText variant="subtitle" role="heading">
                {title}
              </AppText>
              {message && <AppText color="secondaryText">{message}</AppText>}
              {children}
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
};

const createStyles = ({colors, radii}) =>
  StyleSheet.create({
    fill: {flex: 1},
    wrapper: {paddingVertical: 16},
    card: {
      alignSelf: 'center',
      flexShrink: 1,
      maxHeight: '100%',
      borderRadius: radii.hero,
      backgroundColor: colors.surface,
    },
    content: {gap: 12, padding: 20},
  });

export default Dialog;
