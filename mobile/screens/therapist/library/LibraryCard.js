import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import {EXERCISE_PICTURES} from '../../../components/ExerciseTile';
import Icon from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import Picture from '../../../components/Picture';
import {useTheme} from '../../../src/theme';
import {DEVICE_ICONS} from '../DeviceBadge';

/** An exercise in the library grid. With `isSelected` set, it is a checkbox. */
const LibraryCard = ({exercise, isSelected, onPress}) => {
  const {t} = useTranslation();
  const {colors, tones, isCramped} = useTheme();
  const title = t(`catalogue.titles.${exercise.id}`);
  const isCheckbox = isSelected !== undefined;

  return (
    <Card
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={title}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.card,
        isCramped && styles.rowCard,
        isCheckbox && styles.selectableCard,
        isSelected && {borderColor: colors.primary},
      ]}>
      <View
        style={[
          styles.cover,
          isCramped && styles.rowCover,
          {backgroundColor: tones[exercise.discipline].background},
        ]}>
        <Picture
          name={EXERCISE_PICTURES[exercise.id]}
          size={isCramped ? 44 : 64}
        />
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
      <Column gap={0} fill={isCramped} style={styles.caption}>
        <AppText variant="label">{title}</AppText>
        <Row gap={4}>
          <Column fill>
            <AppText variant="caption" color="secondaryText">
              {t(`catalogue.domains.${exercise.domain}`)}
            </AppText>
          </Column>
          {exercise.devices.includes('headset') && (
            <Icon name={DEVICE_ICONS.headset} size={18} color="secondaryText" />
          )}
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
  selectableCard: {borderWidth: 2},
  rowCard: {flexDirection: 'row'},
  rowCover: {width: 100},
  cover: {minHeight: 104, alignItems: 'center', justifyContent: 'center'},
  mark: {position: 'absolute', top: 4, right: 4},
  caption: {justifyContent: 'center', padding: 12},
});

export default LibraryCard;
