import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ACTION_ICONS, getMainAction} from './actions';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import HeadsetTile from '../../../components/HeadsetTile';
import IconButton from '../../../components/IconButton';
import {Column, Row} from '../../../components/layout';
import ListRow from '../../../components/ListRow';
import {useFormat} from '../../../src/locales/useFormat';
import {useTheme} from '../../../src/theme';
import {
  AVAILABILITY_TONES,
  getAvailability,
} from '../../../src/therapy/headsets';

const AVAILABILITY_ICONS = {
  ready: 'checkmark-circle',
  busy: 'play-circle',
  off: 'moon-outline',
  pairing: 'time-outline',
  revoked: 'ban-outline',
};

const LocationBadge = ({lentToName}) => {
  const {t} = useTranslation();
  return lentToName ? (
    <Badge
      tone="information"
      icon="home-outline"
      label={t('headsets.lentTo', {name: lentToName})}
    />
  ) : (
    <Badge icon="business-outline" label={t('headsets.inClinic')} />
  );
};

/** `onAction` receives the name of a dialog and `headset`. */
const HeadsetCard = ({headset, isAdmin, onAction}) => {
  const {t} = useTranslation();
  const {formatShortDate, formatTime} = useFormat();
  const {isWide, isCramped} = useTheme();
  const Footer = isWide ? Row : Column;
  const {label, status, lastSeen, lentToName} = headset;
  const availability = getAvailability(headset);
  const tone = AVAILABILITY_TONES[availability];
  const mainAction = getMainAction(headset, isAdmin);

  const menuButton = isAdmin && status !== 'revoked' && (
    <IconButton
      variant="plain"
      icon="ellipsis-horizontal"
      label={t('common.moreActions')}
      onPress={() => onAction('menu', headset)}
    />
  );
  const subtitle = lastSeen
    ? t('headsets.lastSeen', {
        date: formatShortDate(lastSeen),
        time: formatTime(lastSeen),
      })
    : t('headsets.neverSeen');

  return (
    <Card role="group" aria-label={label}>
      <ListRow
        leading={!isCramped && <HeadsetTile tone={tone} size={52} />}
        title={label}
        titleVariant="heading"
        subtitle={subtitle}
        trailing={menuButton}
      />
      <Footer>
        <Row gap={6} wrap style={isWide && styles.fill}>
          <Badge
            tone={tone}
            icon={AVAILABILITY_ICONS[availability]}
            label={t(`headsets.availability.${availability}`)}
          />
          {status !== 'revoked' && <LocationBadge lentToName={lentToName} />}
        </Row>
        {mainAction && (
          <Button
            variant="tonal"
            icon={ACTION_ICONS[mainAction]}
            label={t(`headsets.actions.${mainAction}.label`)}
            onPress={() => onAction(mainAction, headset)}
          />
        )}
      </Footer>
    </Card>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});

export default HeadsetCard;
