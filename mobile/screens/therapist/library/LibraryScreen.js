import {useTranslation} from 'react-i18next';

import ExerciseBrowser from './ExerciseBrowser';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {useCatalogue} from '../../../src/hooks/catalogue';

const LibraryScreen = ({navigation}) => {
  const {t} = useTranslation();
  return (
    <Screen
      isScrollable={false}
      isFullWidth
      header={<ScreenHeader title={t('common.tabs.library')} />}>
      <ExerciseBrowser
        exercises={Object.values(useCatalogue())}
        onPress={exercise =>
          navigation.navigate('ExerciseDetail', {exerciseId: exercise.id})
        }
      />
    </Screen>
  );
};

export default LibraryScreen;
