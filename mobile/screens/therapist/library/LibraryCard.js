import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import {EXERCISE_PICTURES} from '../../../components/ExerciseTile';
import Icon from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import Picture from '../../../components/Picture';
import {useTheme} from '../../../src/theme';

export const DEVICE_ICONS = {
  tablet: 'tablet-portrait-outline',
  headset: 'glasses-outline',
};

/** An exercise in the library grid. With `isSelected` set, it is a checkbox. */
const LibraryCard = ({exercise, isSelected, onPress}) => {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const title = t(`catalogue.titles.${exercise.id}`);
  const isCheckbox = isSelected !== undefined;

  return (
    <Card
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={title}
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}>
      <View
        style={[
          styles.cover,
          {backgroundColor: tones[exercise.discipline].background},
        ]}>
        <Picture name={EXERCISE_PICTURES[exercise.id]} size={64} />
        {isCheckbox && (
          <View style={styles.mark}>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={28}
              color={isSelected ? 'link' : 'outline'}
            />
          </View>
        )}
      </View>
      <Column gap={0} style={styles.caption}>
        <AppText variant="label">{title}</AppText>
        <Row gap={4}>
          <Column fill>
            <AppText variant="caption" color="secondaryText">
              {t(`catalogue.domains.${exercise.domain}`)}
            </AppText>
          </Column>
          {exercise.devices.map(device => (
            <Icon
              key={device}
              name={DEVICE_ICONS[device]}
              size={16}
              color="secondaryText"
            />
          ))}
        </Row>
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: 0,
    padding: 0,
    marginHorizontal: 5,
    marginBottom: 10,
    overflow: 'hidden',
  },
  cover: {height: 104, alignItems: 'center', justifyContent: 'center'},
  mark: {position: 'absolute', top: 8, right: 8},
  caption: {padding: 12},
});

export default LibraryCard;
