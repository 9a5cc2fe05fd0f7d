import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import Dialog from '../../../components/Dialog';
import HeadsetStatus from '../../../components/HeadsetStatus';
import ListRow from '../../../components/ListRow';
import StaleDataBanner from '../../../components/StaleDataBanner';
import {
  useHeadsetClientUrl,
  usePairingHeadset,
  useRenewPairingCode,
} from '../../../src/hooks/headsets';
import {useFormat} from '../../../src/locales/useFormat';
import {useTheme, useThemedStyles} from '../../../src/theme';

const PairingSteps = ({pairingCode, pairingExpiresAt}) => {
  const {t} = useTranslation();
  const {formatTime} = useFormat();
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const clientUrl = useHeadsetClientUrl();

  return (
    <>
      <AppText>{t('headsets.pairing.openAddress')}</AppText>
      <AppText variant="label" align="center" selectable style={styles.value}>
        {clientUrl}
      </AppText>
      <AppText>{t('headsets.pairing.enterCode')}</AppText>
      <AppText
        variant="display"
        color="primary"
        align="center"
        // Spaces make a screen reader say each digit.
        aria-label={[...pairingCode].join(' ')}
        style={[styles.value, styles.code]}>
        {`${pairingCode.slice(0, 3)} ${pairingCode.slice(3)}`}
      </AppText>
      <ListRow
        leading={<ActivityIndicator aria-hidden color={colors.primary} />}
        title={t('headsets.pairing.waiting')}
        subtitle={t('headsets.pairing.validUntil', {
          time: formatTime(pairingExpiresAt),
        })}
      />
    </>
  );
};

/** Shows the pairing code of `headset`, and confirms when the headset has entered it. */
const PairingDialog = ({headset, onClose}) => {
  const {t} = useTranslation();
  const headsetQuery = usePairingHeadset(headset);
  const renewPairingCode = useRenewPairingCode();
  const {label, status, pairingCode, pairingExpiresAt} = headsetQuery.data;

  if (status === 'paired') {
    return (
      <Dialog title={label} onClose={onClose}>
        <HeadsetStatus
          tone="success"
          title={t('headsets.pairing.paired.title')}
          message={t('headsets.pairing.paired.message')}
        />
        <Button label={t('common.done')} onPress={onClose} />
      </Dialog>
    );
  }
  if (!pairingCode) {
    return (
      <ConfirmDialog
        title={t('headsets.pairing.expired.title')}
        message={t('headsets.pairing.expired.message')}
        confirmLabel={t('headsets.pairing.expired.action')}
        mutation={renewPairingCode}
        onConfirm={() => renewPairingCode.mutate(headset.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog title={label} onClose={onClose}>
      <StaleDataBanner query={headsetQuery} />
      <PairingSteps
        pairingCode={pairingCode}
        pairingExpiresAt={pairingExpiresAt}
      />
      <Button variant="outline" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
};

const createStyles = ({colors, radii}) =>
  StyleSheet.create({
    value: {
      padding: 12,
      borderRadius: radii.field,
      backgroundColor: colors.background,
    },
    code: {letterSpacing: 4},
  });

export default PairingDialog;
