import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../AppText';
import IconButton from '../IconButton';
import {Row} from '../layout';

/** A whole number from `min` to `max`. */
const StepperField = ({label, value, onChange, min, max, step = 1}) => {
  const {t} = useTranslation();
  return (
    <Row gap={4} role="group" aria-label={label}>
      <AppText style={styles.label}>{label}</AppText>
      <IconButton
        icon="remove"
        label={t('common.decrease', {label})}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText
        variant="subtitle"
        align="center"
        aria-live="polite"
        style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={t('common.increase', {label})}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
};

const styles = StyleSheet.create({label: {flex: 1}, value: {minWidth: 44}});

export default StepperField;
