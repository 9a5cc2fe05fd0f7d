import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ItemRow from '../../components/ItemRow';
import PictureTile from '../../components/PictureTile';
import RichText, {stripEmphasis} from '../../components/RichText';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import {useAccount} from '../../src/context/DeviceContext';
import {useToast} from '../../src/context/ToastContext';
import {useTheme} from '../../src/theme';
import ListenButton from '../player/ListenButton';

const STROKE_SIGN_PICTURES = {
  face: 'face-with-diagonal-mouth',
  arm: 'flexed-biceps',
  speech: 'speech-balloon',
  sight: 'eye',
  balance: 'person-walking',
};

const HelpScreen = ({navigation}) => {
  const {t} = useTranslation();
  const showToast = useToast();
  const {isCramped, isShort} = useTheme();
  const {user, registration} = useAccount();
  // After the device is unregistered, this screen stays mounted until its transition ends.
  if (!user && !registration) {
    return null;
  }
  const {emergencyNumber, phoneNumber} = (user ?? registration.user).clinic;

  const callLabel = t('help.callEmergency', {number: emergencyNumber});
  const signsText = Object.keys(STROKE_SIGN_PICTURES)
    .map(sign => stripEmphasis(t(`help.signs.${sign}`)))
    .join('. ');

  // Many tablets cannot place calls.
  const callNumber = number =>
    Linking.openURL(`tel:${number.replace(/[^+\d]/g, '')}`).catch(() =>
      showToast(t('help.usePhone', {number})),
    );

  // The emergency call must never need scrolling.
  const isCallPinned = isCramped || isShort;
  const callButton = (
    <Button
      variant="danger"
      icon="call"
      label={callLabel}
      onPress={() => callNumber(emergencyNumber)}
    />
  );

  return (
    <Screen
      footer={isCallPinned && callButton}
      header={
        <ScreenHeader title={t('help.title')} onBack={navigation.goBack}>
          <ListenButton
            text={`${t('help.signsTitle')} ${signsText}. ${callLabel}.`}
          />
        </ScreenHeader>
      }>
      <AppText variant="heading" role="heading">
        {t('help.signsTitle')}
      </AppText>
      <Card>
        {Object.entries(STROKE_SIGN_PICTURES).map(([sign, picture]) => (
          <ItemRow
            key={sign}
            leading={<PictureTile name={picture} size={52} />}>
            <RichText i18nKey={`help.signs.${sign}`} />
          </ItemRow>
        ))}
      </Card>
      {!isCallPinned && callButton}
      {phoneNumber !== '' && (
        <>
          <AppText variant="heading" role="heading">
            {t('help.clinicTitle')}
          </AppText>
          <Button
            variant="tonal"
            icon="call-outline"
            label={t('help.callClinic')}
            onPress={() => callNumber(phoneNumber)}
          />
          <AppText variant="label" align="center">
            {phoneNumber}
          </AppText>
        </>
      )}
      <AppText color="secondaryText" align="center">
        {t('help.notMonitored')}
      </AppText>
    </Screen>
  );
};

export default HelpScreen;
