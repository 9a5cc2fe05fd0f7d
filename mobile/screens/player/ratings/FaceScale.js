import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {useTheme} from '../../../src/theme';

// Both scales run from the happiest face down, and a high mood is a happy one.
const VALUES_BY_QUESTION = {effort: [1, 2, 3, 4, 5], mood: [5, 4, 3, 2, 1]};
const MOUTH_PATHS = [
  'M12 23q8 11 16 0',
  'M13 25q7 5 14 0',
  'M13 26h14',
  'M13 28q7 -5 14 0',
  'M13 30q7 -11 14 0',
];

const Face = ({mouthPath, color}) => {
  const stroke = useTheme().resolveColor(color);
  return (
    <Svg aria-hidden width={48} height={56} viewBox="-2 -2 44 44">
      <Circle
        cx={20}
        cy={20}
        r={18}
        fill="none"
        stroke={stroke}
        strokeWidth={2.4}
      />
      <Circle cx={14} cy={16} r={2.1} fill={stroke} />
      <Circle cx={26} cy={16} r={2.1} fill={stroke} />
      <Path
        d={mouthPath}
        fill="none"
        stroke={stroke}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Svg>
  );
};

/** The five answers for effort or mood, each with a face, a word and a number. */
const FaceScale = ({question, value, onChange}) => {
  const {t} = useTranslation();
  const {rowDirection} = useTheme();
  return (
    <Column
      gap={10}
      role="radiogroup"
      aria-label={t(`player.ratings.${question}.title`)}
      style={styles.scale}>
      {VALUES_BY_QUESTION[question].map((option, index) => {
        const isSelected = option === value;
        const label = t(`player.ratings.${question}.answer${option}`);
        const color = isSelected ? 'primary' : 'text';
        return (
          <Card
            key={option}
            role="radio"
            aria-label={`${option} ${label}`}
            aria-checked={isSelected}
            isSelected={isSelected}
            tone={isSelected ? 'primary' : undefined}
            onPress={() => onChange(option)}
            style={styles.answer}>
            <Row style={{flexDirection: rowDirection}}>
              <Face mouthPath={MOUTH_PATHS[index]} color={color} />
              <AppText
                variant="heading"
                color={isSelected ? 'primary' : 'secondaryText'}>
                {option}
              </AppText>
              <Column fill>
                <AppText variant="heading" color={color}>
                  {label}
                </AppText>
              </Column>
              {isSelected && (
                <Icon name="checkmark-circle" size={30} color="primary" />
              )}
            </Row>
          </Card>
        );
      })}
    </Column>
  );
};

const styles = StyleSheet.create({
  scale: {flexGrow: 1},
  // The answers share the height, so that a small phone shows all five at once.
  answer: {flexGrow: 1, justifyContent: 'center', paddingVertical: 4},
});

export default FaceScale;
