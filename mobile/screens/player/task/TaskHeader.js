import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import {Column, Row} from '../../../components/layout';
import ProgressBar from '../../../components/ProgressBar';
import {EXERCISES} from '../../../exercises/registry';
import TapArea from '../../../exercises/shared/TapArea';
import {useFormat} from '../../../src/locales/useFormat';
import {useTheme, useThemedStyles} from '../../../src/theme';

// The header must leave the exercise its height at any system text size.
const SINGLE_LINE_PROPS = {numberOfLines: 1, maxFontSizeMultiplier: 1.15};

const useObservedValue = ({subscribe, getState}) =>
  useSyncExternalStore(subscribe, getState);

const RemainingTime = ({elapsedSec, durationSec}) => {
  const {t} = useTranslation();
  const {formatClock} = useFormat();
  const {isCramped} = useTheme();
  const styles = useThemedStyles(createStyles);
  const time = formatClock(durationSec - useObservedValue(elapsedSec));
  return (
    <AppText
      variant={isCramped ? 'subtitle' : 'title'}
      role="timer"
      {...SINGLE_LINE_PROPS}
      style={styles.time}>
      {t('player.remaining', {time})}
    </AppText>
  );
};

const ElapsedBar = ({elapsedSec, durationSec}) => (
  <ProgressBar progress={useObservedValue(elapsedSec) / durationSec} />
);

const RepetitionCount = ({tally, exerciseId, style}) => {
  const {t} = useTranslation();
  const {rules, localeKey} = EXERCISES[exerciseId];
  const {repetitionCount} = rules.computeMetrics(useObservedValue(tally));
  return (
    <Row
      gap={6}
      accessible
      role="img"
      aria-label={`${t(`${localeKey}.metrics.repetitionCount`)}: ${repetitionCount}`}
      style={style}>
      <Icon name="checkmark-circle" size={22} color="success" />
      <AppText variant="label" color="success" {...SINGLE_LINE_PROPS}>
        {repetitionCount}
      </AppText>
    </Row>
  );
};

const PauseButton = ({onPress}) => {
  const {t} = useTranslation();
  const buttonProps = {
    variant: 'tonal',
    icon: 'pause',
    label: t('player.pause.action'),
    onPress,
  };
  return (
    <TapArea onTap={onPress}>
      {useTheme().isCramped ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button {...buttonProps} isSecondary />
      )}
    </TapArea>
  );
};

const TaskHeader = ({assignment: {planItem, durationSec}, player}) => {
  const {t} = useTranslation();
  const {isWide, isShort, isCramped} = useTheme();
  const styles = useThemedStyles(createStyles);
  const timeProps = {elapsedSec: player.elapsedSec, durationSec};
  const countProps = {tally: player.tally, exerciseId: planItem.exerciseId};
  const title = (
    <AppText
      variant={isCramped ? 'caption' : 'body'}
      color="secondaryText"
      {...SINGLE_LINE_PROPS}>
      {t(`catalogue.titles.${planItem.exerciseId}`)}
    </AppText>
  );

  if (isWide || isShort) {
    return (
      <Column gap={isShort ? 6 : 12}>
        <Row gap={16} style={styles.row}>
          <Column fill>{title}</Column>
          <RepetitionCount {...countProps} style={styles.countBadge} />
          <RemainingTime {...timeProps} />
          <PauseButton onPress={player.pause} />
        </Row>
        <ElapsedBar {...timeProps} />
      </Column>
    );
  }
  return (
    <Column gap={4}>
      <Row style={styles.row}>
        <Column gap={0} fill>
          {title}
          <RemainingTime {...timeProps} />
        </Column>
        <PauseButton onPress={player.pause} />
      </Row>
      <Row style={styles.row}>
        <View style={styles.bar}>
          <ElapsedBar {...timeProps} />
        </View>
        <RepetitionCount {...countProps} />
      </Row>
    </Column>
  );
};

const createStyles = ({neglectSide, radii, tones, typography, isCramped}) =>
  StyleSheet.create({
    // Pause ends the row, so the row ends away from the neglected side.
    row: {flexDirection: neglectSide === 'right' ? 'row-reverse' : 'row'},
    bar: {flex: 1},
    // Digits differ in width, and the neighbours must not move each second.
    time: {minWidth: isCramped ? undefined : 5.6 * typography.title.fontSize},
    countBadge: {
      minHeight: 52,
      paddingHorizontal: 20,
      borderRadius: radii.full,
      backgroundColor: tones.success.background,
    },
  });

export default TaskHeader;
