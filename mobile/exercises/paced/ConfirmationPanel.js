import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import SpokenPrompt from './SpokenPrompt';
import AppText from '../../components/AppText';
import {useTheme} from '../../src/theme';
import PillButton from '../shared/PillButton';

/** Lets the patient confirm the repetitions of the set, or lower them first. */
const ConfirmationPanel = ({step: {set}, narration, onInput, onConfirm}) => {
  const {t} = useTranslation();
  const {neglectSide, isShort, isCramped} = useTheme();
  const [confirmedCount, setConfirmedCount] = useState(set.repetitionCount);
  // Two fingers can tap before React renders, which must not record the set twice.
  const isConfirmed = useRef(false);

  const changeCount = nextCount => {
    onInput();
    setConfirmedCount(nextCount);
  };

  const confirmCount = () => {
    if (!isConfirmed.current) {
      isConfirmed.current = true;
      onConfirm(confirmedCount);
    }
  };

  return (
    <>
      <SpokenPrompt
        text={t('paced.confirmation.question')}
        narration={narration}
      />
      <View
        style={
          neglectSide && !isShort ? styles.verticalStepper : styles.stepper
        }>
        <PillButton
          isIconOnly
          icon="remove"
          label={t('paced.confirmation.decrease')}
          disabled={confirmedCount === 0}
          onTap={() => changeCount(confirmedCount - 1)}
        />
        <AppText
          variant={isCramped ? 'heading' : 'title'}
          align="center"
          aria-live="polite"
          style={styles.count}>
          {t('paced.counter', {
            number: confirmedCount,
            total: set.repetitionCount,
          })}
        </AppText>
        <PillButton
          isIconOnly
          icon="add"
          label={t('paced.confirmation.increase')}
          disabled={confirmedCount === set.repetitionCount}
          onTap={() => changeCount(confirmedCount + 1)}
        />
      </View>
      <PillButton
        variant="primary"
        icon="checkmark"
        label={t('paced.confirmation.confirm')}
        onTap={confirmCount}
      />
    </>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  verticalStepper: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: 4,
  },
  count: {flexShrink: 1},
});

export default ConfirmationPanel;
