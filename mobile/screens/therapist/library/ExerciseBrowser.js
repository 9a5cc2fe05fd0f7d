import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import LibraryCard from './LibraryCard';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import EmptyState from '../../../components/EmptyState';
import {Row, Spacer} from '../../../components/layout';
import SegmentedControl from '../../../components/SegmentedControl';
import {toggleValue} from '../../../components/toggleValue';
import {useTheme} from '../../../src/theme';
import {DISCIPLINES} from '../../../src/therapy/domains';
import {DEVICE_ICONS} from '../DeviceBadge';

const getColumnCount = ({isWide, isCramped}) => {
  if (isWide) {
    return 4;
  }
  return isCramped ? 1 : 2;
};

/**
 * A grid of `exercises` with filters. One preferred discipline presets the
 * filter, and several come first. With `selectedIds` the cards are checkboxes.
 */
const ExerciseBrowser = ({
  exercises,
  preferredDisciplines = [],
  selectedIds,
  onPress,
}) => {
  const {t} = useTranslation();
  const columnCount = getColumnCount(useTheme());
  const [discipline, setDiscipline] = useState(
    preferredDisciplines.length === 1 ? preferredDisciplines[0] : 'all',
  );
  const [devices, setDevices] = useState([]);

  const isPreferred = exercise =>
    preferredDisciplines.includes(exercise.discipline);
  const matches = exercises
    .filter(
      exercise => discipline === 'all' || exercise.discipline === discipline,
    )
    .filter(exercise =>
      devices.every(device => exercise.devices.includes(device)),
    )
    .sort((a, b) => isPreferred(b) - isPreferred(a));

  return (
    <>
      <SegmentedControl
        label={t('library.discipline')}
        options={['all', ...DISCIPLINES].map(value => ({
          value,
          label: t(`catalogue.disciplines.${value}`),
        }))}
        value={discipline}
        onChange={setDiscipline}
      />
      <Row gap={8} wrap style={styles.deviceFilters}>
        {Object.entries(DEVICE_ICONS).map(([device, icon]) => (
          <Chip
            key={device}
            role="checkbox"
            icon={icon}
            label={t(`catalogue.devices.${device}`)}
            isSelected={devices.includes(device)}
            onPress={() => setDevices(toggleValue(devices, device))}
          />
        ))}
        <Spacer />
        <AppText variant="caption" color="secondaryText">
          {t('library.count', {count: matches.length})}
        </AppText>
      </Row>
      <View style={styles.grid}>
        <FlashList
          key={[columnCount, discipline, ...devices].join()}
          data={matches}
          extraData={selectedIds}
          numColumns={columnCount}
          contentContainerStyle={styles.content}
          keyExtractor={exercise => exercise.id}
          renderItem={({item}) => (
            <LibraryCard
              exercise={item}
              isSelected={selectedIds?.includes(item.id)}
              onPress={() => onPress(item)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              picture="magnifying-glass-tilted-left"
              title={t('library.empty.title')}
              message={t('library.empty.message')}
            />
          }
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  deviceFilters: {marginVertical: -4},
  // Cancels the cards' outer margins.
  grid: {flex: 1, marginHorizontal: -5},
  content: {flexGrow: 1},
});

export default ExerciseBrowser;
