import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {useTheme, useThemedStyles} from '../../../src/theme';

/** Pain from 0 to 10. Each answer has a bar that grows, and every second one a word. */
const PainScale = ({value, onChange}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <Card
      role="radiogroup"
      aria-label={t('player.ratings.pain.title')}
      style={styles.card}>
      {colors.painScale.map((barColor, pain) => {
        const isSelected = pain === value;
        const word =
          pain % 2 === 0 ? t(`player.ratings.pain.answer${pain}`) : '';
        const color = isSelected ? 'primary' : 'text';
        return (
          <Touchable
            key={pain}
            role="radio"
            aria-label={`${pain} ${word}`.trim()}
            aria-checked={isSelected}
            onPress={() => onChange(pain)}
            style={[
              styles.row,
              pain > 0 && styles.dividedRow,
              isSelected && styles.selectedRow,
            ]}>
            <View style={styles.barColumn}>
              <View
                style={[
                  styles.bar,
                  {width: 10 + pain * 6, backgroundColor: barColor},
                ]}
              />
            </View>
            <AppText
              variant="heading"
              color={color}
              align="center"
              style={styles.number}>
              {pain}
            </AppText>
            <AppText variant="control" color={color} style={styles.word}>
              {word}
            </AppText>
            {isSelected && (
              <Icon name="checkmark-circle" size={28} color="primary" />
            )}
          </Touchable>
        );
      })}
    </Card>
  );
};

const createStyles = ({colors, tones, rowDirection, textScale}) =>
  StyleSheet.create({
    // The rows share the height, so that a small phone shows the whole scale at once.
    card: {flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden'},
    row: {
      flexGrow: 1,
      flexDirection: rowDirection,
      alignItems: 'center',
      gap: 8,
      minHeight: 44,
      paddingHorizontal: 14,
    },
    dividedRow: {borderTopWidth: 1, borderColor: colors.divider},
    selectedRow: {backgroundColor: tones.primary.background},
    barColumn: {width: 72, alignItems: 'center'},
    bar: {height: 26, borderRadius: 8},
    number: {minWidth: 30 * textScale},
    word: {flex: 1},
  });

export default PainScale;
