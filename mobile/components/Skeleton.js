import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import Card from './Card';
import {Column, Row} from './layout';
import {useThemedStyles} from '../src/theme';

const PULSE_DURATION_MS = 800;

/** Placeholder cards for content that is loading. */
const Skeleton = ({rowCount = 4}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.value}));

  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(0.5, {duration: PULSE_DURATION_MS}),
      -1,
      true,
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={styles.tile} />
            <Column gap={8} fill>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
};

const createStyles = ({colors, radii}) =>
  StyleSheet.create({
    list: {gap: 12},
    tile: {
      width: 48,
      height: 48,
      borderRadius: radii.field,
      backgroundColor: colors.divider,
    },
    line: {
      width: '70%',
      height: 12,
      borderRadius: 6,
      backgroundColor: colors.divider,
    },
    shortLine: {width: '40%'},
  });

export default Skeleton;
