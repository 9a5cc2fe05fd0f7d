import {StyleSheet} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import {Row} from './layout';
import {useTheme} from '../src/theme';

const Badge = ({label, icon, tone = 'neutral'}) => {
  const {tones, isPatient, textScale} = useTheme();
  return (
    <Row
      gap={6}
      style={[
        styles.badge,
        isPatient && styles.large,
        {backgroundColor: tones[tone].background},
      ]}>
      {icon && (
        <Icon
          name={icon}
          size={(isPatient ? 20 : 14) * textScale}
          color={tone}
        />
      )}
      <AppText
        variant={isPatient ? 'label' : 'captionLabel'}
        color={tone}
        style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 20,
  },
  large: {paddingHorizontal: 14, paddingVertical: 8},
  label: {flexShrink: 1},
});

export default Badge;
