import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import ItemRow from '../../../components/ItemRow';
import RichText from '../../../components/RichText';
import {useThemedStyles} from '../../../src/theme';

const StepNumber = ({number}) => (
  <View style={useThemedStyles(createStyles).number}>
    <AppText variant="label" color="primary">
      {number}
    </AppText>
  </View>
);

const StepList = ({stepsKey}) => {
  const {t} = useTranslation();

  return t(stepsKey, {returnObjects: true}).map((step, index) => (
    <ItemRow key={step} leading={<StepNumber number={index + 1} />}>
      <RichText i18nKey={`${stepsKey}.${index}`} />
    </ItemRow>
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
