import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import {useTheme, useThemedStyles} from '../src/theme';

const MAX_BAR_HEIGHT_DP = 104;
const MIN_BAR_LENGTH_DP = 6;
const CHARACTER_WIDTH_EM = 0.5;

const getBarStyle = (styles, {value, isCurrent}) => {
  if (value === 0) {
    return styles.emptyBar;
  }
  return isCurrent ? styles.currentBar : styles.otherBar;
};

const BarLabel = ({bar, ...textProps}) => (
  <AppText
    variant={bar.isCurrent ? 'captionLabel' : 'caption'}
    color={bar.isCurrent ? 'primary' : 'text'}
    {...textProps}>
    {bar.label}
  </AppText>
);

const VerticalBar = ({bar, lengthRatio}) => {
  const styles = useThemedStyles(createStyles);
  const height = Math.max(MIN_BAR_LENGTH_DP, lengthRatio * MAX_BAR_HEIGHT_DP);
  return (
    <View style={styles.column}>
      {bar.value > 0 && (
        <AppText variant="caption" color="secondaryText" align="center">
          {bar.value}
        </AppText>
      )}
      <View style={[styles.verticalBar, getBarStyle(styles, bar), {height}]} />
      <BarLabel bar={bar} align="center" maxFontSizeMultiplier={1.1} />
    </View>
  );
};

const HorizontalBar = ({bar, lengthRatio, labelWidth}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.row}>
      <BarLabel bar={bar} style={{minWidth: labelWidth}} />
      <AppText variant="captionLabel" style={styles.rowValue}>
        {bar.value}
      </AppText>
      <View style={styles.track}>
        <View
          style={[
            styles.horizontalBar,
            getBarStyle(styles, bar),
            {width: `${100 * lengthRatio}%`},
          ]}
        />
      </View>
    </View>
  );
};

/**
 * One bar for each {label, value, isCurrent} of `bars`. `description` says the
 * same as a sentence. Large text and neglect stack the bars.
 */
const BarChart = ({bars, description}) => {
  const {isCramped, neglectSide, typography} = useTheme();
  const styles = useThemedStyles(createStyles);
  const isStacked = isCramped || Boolean(neglectSide);
  const Bar = isStacked ? HorizontalBar : VerticalBar;
  const maxValue = Math.max(1, ...bars.map(bar => bar.value));
  const labelWidth =
    CHARACTER_WIDTH_EM *
    typography.caption.fontSize *
    Math.max(...bars.map(bar => bar.label.length + 1));

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={isStacked ? styles.rows : styles.columns}>
      {bars.map(bar => (
        <Bar
          key={bar.label}
          bar={bar}
          lengthRatio={bar.value / maxValue}
          labelWidth={labelWidth}
        />
      ))}
    </View>
  );
};

const createStyles = ({colors, rowDirection, startAlignment}) =>
  StyleSheet.create({
    columns: {flexDirection: 'row', alignItems: 'flex-end'},
    column: {flex: 1, gap: 4},
    verticalBar: {
      alignSelf: 'center',
      width: '82%',
      maxWidth: 72,
      borderRadius: 10,
    },
    rows: {gap: 6},
    row: {flexDirection: rowDirection, alignItems: 'center', gap: 10},
    rowValue: {minWidth: '15%'},
    track: {flex: 1, alignItems: startAlignment},
    horizontalBar: {minWidth: MIN_BAR_LENGTH_DP, height: 22, borderRadius: 8},
    emptyBar: {backgroundColor: colors.divider},
    currentBar: {backgroundColor: colors.primary},
    otherBar: {backgroundColor: colors.primary, opacity: 0.5},
  });

export default BarChart;
