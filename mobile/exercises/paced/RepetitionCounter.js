import {range} from 'd3-array';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useIsTablet} from './useIsTablet';
import AppText from '../../components/AppText';
import {Column, Row} from '../../components/layout';
import {useThemedStyles} from '../../src/theme';

/** Shows that repetition `index`, from 0, of `count` is under way. */
const RepetitionCounter = ({index, count}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isTablet = useIsTablet();
  return (
    <Column gap={8}>
      <AppText variant={isTablet ? 'display' : 'title'} align="center">
        {t('paced.counter', {number: index + 1, total: count})}
      </AppText>
      <Row aria-hidden gap={3}>
        {range(count).map(segmentIndex => (
          <View
            key={segmentIndex}
            style={[styles.segment, segmentIndex <= index && styles.reached]}
          />
        ))}
      </Row>
    </Column>
  );
};

const createStyles = ({colors, tones}) =>
  StyleSheet.create({
    segment: {
      flex: 1,
      height: 14,
      borderRadius: 7,
      backgroundColor: colors.divider,
    },
    reached: {backgroundColor: tones.motor.solid},
  });

export default RepetitionCounter;
