import {range} from 'd3-array';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import {Column, Row} from '../../components/layout';
import {useTheme, useThemedStyles} from '../../src/theme';

/** Shows that `repetitionIndex`, from 0, of `repetitionCount` is in progress. */
const RepetitionCounter = ({repetitionIndex, repetitionCount}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {isTablet} = useTheme();
  return (
    <Column gap={8}>
      <AppText variant={isTablet ? 'display' : 'title'} align="center">
        {t('paced.counter', {
          number: repetitionIndex + 1,
          total: repetitionCount,
        })}
      </AppText>
      <Row aria-hidden gap={3}>
        {range(repetitionCount).map(segmentIndex => (
          <View
            key={segmentIndex}
            style={[
              styles.segment,
              segmentIndex <= repetitionIndex && styles.reached,
            ]}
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
