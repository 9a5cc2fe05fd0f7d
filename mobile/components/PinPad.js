import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import {Column, Row} from './layout';
import Touchable from './Touchable';
import {MAX_PIN_LENGTH, MIN_PIN_LENGTH} from '../src/account/pin';
import {useThemedStyles} from '../src/theme';

const DIGIT_ROWS = ['123', '456', '789'];

/** Large keys for a PIN, with one dot for each typed digit. */
const PinPad = ({value, onChange}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);

  const renderDigit = digit => (
    <Touchable
      key={digit}
      onPress={() => onChange((value + digit).slice(0, MAX_PIN_LENGTH))}
      style={[styles.cell, styles.key]}>
      <AppText variant="title">{digit}</AppText>
    </Touchable>
  );

  return (
    <Column gap={8} style={styles.pad}>
      <Row
        accessible
        role="status"
        aria-label={t('common.typedDigits', {count: value.length})}
        style={styles.dots}>
        {Array.from(
          {length: Math.max(MIN_PIN_LENGTH, value.length)},
          (_, index) => (
            <View
              key={index}
              style={[styles.dot, index < value.length && styles.filledDot]}
            />
          ),
        )}
      </Row>
      {DIGIT_ROWS.map(digits => (
        <Row key={digits} gap={8}>
          {[...digits].map(renderDigit)}
        </Row>
      ))}
      <Row gap={8}>
        <View style={styles.cell} />
        {renderDigit('0')}
        <Touchable
          aria-label={t('common.deleteDigit')}
          onPress={() => onChange(value.slice(0, -1))}
          style={styles.cell}>
          <Icon name="backspace-outline" size={32} />
        </Touchable>
      </Row>
    </Column>
  );
};

const createStyles = ({colors, radii}) =>
  StyleSheet.create({
    pad: {width: '100%', maxWidth: 400, alignSelf: 'center'},
    dots: {justifyContent: 'center', paddingTop: 4, paddingBottom: 12},
    dot: {
      width: 22,
      height: 22,
      borderRadius: 11,
      borderWidth: 2,
      borderColor: colors.outline,
    },
    filledDot: {borderColor: colors.primary, backgroundColor: colors.primary},
    cell: {
      flex: 1,
      minHeight: 64,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: 'transparent',
    },
    key: {
      borderRadius: radii.card,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
  });

export default PinPad;
