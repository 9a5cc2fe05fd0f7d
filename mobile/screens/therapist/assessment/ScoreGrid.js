import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../../components/AppText';
import {Column, Row} from '../../../components/layout';
import Touchable from '../../../components/Touchable';
import {useThemedStyles} from '../../../src/theme';

// null is "not assessed", which is not 0.
const SCORE_ROWS = [
  [0, 1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10, null],
];

const ScoreGrid = ({label, value, onChange}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);

  const renderScore = score => {
    const isHighlighted = score === value && score !== null;
    return (
      <Touchable
        key={score}
        role="radio"
        aria-label={
          score === null ? t('assessment.notAssessed') : String(score)
        }
        aria-checked={score === value}
        onPress={() => onChange(score)}
        style={[styles.cell, isHighlighted && styles.highlighted]}>
        <AppText variant="heading" color={isHighlighted ? 'onPrimary' : 'text'}>
          {score ?? '–'}
        </AppText>
      </Touchable>
    );
  };

  return (
    <Column gap={4} role="radiogroup" aria-label={label}>
      {SCORE_ROWS.map(scores => (
        <Row key={scores[0]} gap={4}>
          {scores.map(renderScore)}
        </Row>
      ))}
    </Column>
  );
};

const createStyles = ({colors, radii}) =>
  StyleSheet.create({
    cell: {
      flex: 1,
      minHeight: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.field,
      backgroundColor: colors.background,
    },
    highlighted: {backgroundColor: colors.primary},
  });

export default ScoreGrid;
