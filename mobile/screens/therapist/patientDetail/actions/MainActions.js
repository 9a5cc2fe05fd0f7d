import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import Button from '../../../../components/Button';
import {Row} from '../../../../components/layout';
import StartSessionButton from '../../supervised/StartSessionButton';

/** The two buttons share a row while both labels fit on one line. */
const MainActions = ({patient, isFullWidth}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const actionStyle = isFullWidth && styles.stretched;

  return (
    <Row gap={8} wrap={isFullWidth}>
      <Button
        variant="tonal"
        label={t('assessment.title')}
        onPress={() =>
          navigation.navigate('Assessment', {patientId: patient.id})
        }
        style={actionStyle}
      />
      <View style={actionStyle}>
        <StartSessionButton patient={patient} />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({stretched: {flexGrow: 1, maxWidth: '100%'}});

export default MainActions;
