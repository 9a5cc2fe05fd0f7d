import {range} from 'd3-array';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import Icon from '../../../components/Icon';
import {Row} from '../../../components/layout';
import {useTheme} from '../../../src/theme';

const PHASE_ICONS = {
  watch: 'eye',
  recall: 'hand-left',
  correct: 'checkmark-circle',
  wrong: 'eye',
};

/** Shows without words whether to watch or to tap, and how many steps are left. */
const StepDots = ({phase, tone, stepCount, filledCount}) => {
  const {t} = useTranslation();
  const {background, foreground} = useTheme().tones[tone];

  return (
    <Row
      gap={6}
      accessible
      role="img"
      aria-label={t('cognitive.sequenceRecall.progress', {
        done: filledCount,
        total: stepCount,
      })}
      style={[styles.pill, {backgroundColor: background}]}>
      <Icon name={PHASE_ICONS[phase]} size={28} color={tone} />
      {range(stepCount).map(index => (
        <View
          key={index}
          style={[
            styles.dot,
            {borderColor: foreground},
            index < filledCount && {backgroundColor: foreground},
          ]}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  pill: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 24,
  },
  dot: {
    flexShrink: 1,
    width: 18,
    aspectRatio: 1,
    borderRadius: 9,
    borderWidth: 2,
  },
});

export default StepDots;
