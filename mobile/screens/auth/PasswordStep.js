import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {Column} from '../../components/layout';
import PictureTile from '../../components/PictureTile';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import {useIsKeyboardVisible} from '../../components/useIsKeyboardVisible';
import {useAccount} from '../../src/context/DeviceContext';
import {useTheme} from '../../src/theme';

/** The frame of one of the two steps that set a password, or change it while signed in. */
const PasswordStep = ({stepNumber, picture, messageKey, email, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isCramped, isWide} = useTheme();
  const isTyping = useIsKeyboardVisible();
  const context =
    useAccount().user?.role === 'therapist' ? 'change' : undefined;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('auth.password.title', {context})}
          subtitle={t('auth.password.step', {stepNumber})}
          onBack={navigation.goBack}
        />
      }>
      {!isTyping && (
        <Column isCentered style={styles.introduction}>
          {!isCramped && (
            <PictureTile name={picture} size={isWide ? 160 : 112} isRound />
          )}
          <AppText color="secondaryText" align="center" style={styles.message}>
            {t(messageKey, {context, email})}
          </AppText>
        </Column>
      )}
      <Card>{children}</Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: {paddingVertical: 12},
  message: {width: '100%', maxWidth: 440},
});

export default PasswordStep;
