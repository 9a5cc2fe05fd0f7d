import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import SignOutNotice from './SignOutNotice';
import WelcomeIllustration from './WelcomeIllustration';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import CodeField, {CODE_LENGTH} from '../../components/fields/CodeField';
import IconButton from '../../components/IconButton';
import {Column, Row, Spacer} from '../../components/layout';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import {useAccount} from '../../src/context/DeviceContext';
import {useCheckInvite} from '../../src/hooks/auth';

const InviteCodeScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {registration} = useAccount();
  const checkInvite = useCheckInvite();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);

  const changeCode = typedCode => {
    setCode(typedCode);
    setError(null);
  };

  const submitCode = () => {
    // An incomplete code is not sent, so it does not count toward the lockout.
    if (code.length < CODE_LENGTH) {
      setError({code: 'incomplete_code'});
      return;
    }
    setError(null);
    checkInvite.mutate(code, {
      onSuccess: () => navigation.navigate('PinSetup', {code}),
      onError: setError,
    });
  };

  return (
    <Screen>
      <Row>
        {registration && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <Logo />
        <AppText variant="title">{t('common.appName')}</AppText>
      </Row>
      <SignOutNotice />
      <WelcomeIllustration />
      <Column gap={4}>
        <AppText variant="title" role="heading">
          {t('auth.invite.title')}
        </AppText>
        <AppText color="secondaryText">{t('auth.invite.message')}</AppText>
      </Column>
      <CodeField
        label={t('auth.invite.codeLabel')}
        value={code}
        onChange={changeCode}
        onSubmit={submitCode}
      />
      <ErrorBanner error={error} />
      <Spacer />
      <Button
        label={t('common.continue')}
        trailingIcon="arrow-forward"
        isLoading={checkInvite.isPending}
        onPress={submitCode}
      />
      <Button
        variant="tonal"
        isSecondary
        label={t('auth.invite.therapist')}
        onPress={() => navigation.navigate('TherapistSignIn')}
      />
    </Screen>
  );
};

export default InviteCodeScreen;
