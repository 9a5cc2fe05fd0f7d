import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import ErrorBanner from '../../../../components/ErrorBanner';
import ListRow from '../../../../components/ListRow';
import PictureTile from '../../../../components/PictureTile';
import {useShareInvite} from '../../../../src/hooks/sharing';
import {useFormat} from '../../../../src/locales/useFormat';
import {useTheme, useThemedStyles} from '../../../../src/theme';

const InviteCard = ({patient}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const {isCramped} = useTheme();
  const styles = useThemedStyles(createStyles);
  const sharing = useShareInvite(patient);
  const isExpired = moment().isAfter(patient.inviteExpiresAt);

  return (
    <Card>
      <ListRow
        leading={<PictureTile name="key" tone="warning" size={44} />}
        title={t('patientDetail.invite.title')}
        titleVariant="heading"
        subtitle={t(
          isExpired
            ? 'patientDetail.invite.expired'
            : 'patientDetail.invite.valid',
          {date: formatShortDate(patient.inviteExpiresAt)},
        )}
      />
      {!isExpired && (
        <>
          <AppText
            variant={isCramped ? 'subtitle' : 'title'}
            color="primary"
            align="center"
            selectable
            style={styles.code}>
            {patient.inviteCode}
          </AppText>
          <ErrorBanner error={sharing.error} />
          <Button
            variant="tonal"
            icon="share-outline"
            label={t('patientDetail.invite.share')}
            onPress={() => sharing.mutate()}
          />
        </>
      )}
    </Card>
  );
};

const createStyles = ({colors, radii}) =>
  StyleSheet.create({
    code: {
      letterSpacing: 4,
      paddingVertical: 12,
      borderRadius: radii.field,
      backgroundColor: colors.background,
    },
  });

export default InviteCard;
