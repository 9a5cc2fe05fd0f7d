import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import {Column, Row} from '../../../components/layout';
import RichText from '../../../components/RichText';
import {EXERCISES} from '../../../exercises/registry';
import {useThemedStyles} from '../../../src/theme';

const StepList = ({exerciseId}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const stepsKey = `${EXERCISES[exerciseId].localeKey}.steps`;

  return t(stepsKey, {returnObjects: true}).map((step, index) => (
    <Row key={step}>
      <View style={styles.number}>
        <AppText variant="label" color="primary">
          {index + 1}
        </AppText>
      </View>
      <Column fill>
        <RichText i18nKey={`${stepsKey}.${index}`} />
      </Column>
    </Row>
  ));
};

const createStyles = ({tones, radii}) =>
  StyleSheet.create({
    number: {
      minWidth: 36,
      minHeight: 36,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: tones.primary.background,
    },
  });

export default StepList;
