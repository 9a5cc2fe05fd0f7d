import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {Column} from '../../components/layout';
import PictureTile from '../../components/PictureTile';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';

/** The frame of one of the two steps that set a password. */
const PasswordStep = ({stepNumber, picture, message, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('auth.password.title')}
          subtitle={t('auth.password.step', {stepNumber})}
          onBack={navigation.goBack}
        />
      }>
      <Column isCentered>
        <PictureTile name={picture} size={96} isRound />
        <AppText color="secondaryText" align="center" style={styles.message}>
          {message}
        </AppText>
      </Column>
      <Card>{children}</Card>
    </Screen>
  );
};

const styles = StyleSheet.create({message: {alignSelf: 'stretch'}});

export default PasswordStep;
