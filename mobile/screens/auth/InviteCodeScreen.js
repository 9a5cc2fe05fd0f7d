import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import SignOutNotice from './SignOutNotice';
import WelcomeLayout from './WelcomeLayout';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import CodeField, {CODE_LENGTH} from '../../components/fields/CodeField';
import IconButton from '../../components/IconButton';
import {Column, Row, Spacer} from '../../components/layout';
import Logo from '../../components/Logo';
import {useIsKeyboardVisible} from '../../components/useIsKeyboardVisible';
import {useAccount} from '../../src/context/DeviceContext';
import {useCheckInvite} from '../../src/hooks/auth';

const InviteCodeScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {registration} = useAccount();
  const checkInvite = useCheckInvite();
  // Above a small phone's keyboard there is space only for the title, the code and Continue.
  const isTyping = useIsKeyboardVisible();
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

  const header = !isTyping && (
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
  );

  return (
    <WelcomeLayout header={header}>
      {!isTyping && <SignOutNotice />}
      <Column gap={4}>
        <AppText variant="title" role="heading">
          {t('auth.invite.title')}
        </AppText>
        {!isTyping && (
          <AppText color="secondaryText">{t('auth.invite.message')}</AppText>
        )}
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
    </WelcomeLayout>
  );
};

export default InviteCodeScreen;
