import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {toggleValue} from '../../../components/toggleValue';
import {useCatalogue} from '../../../src/hooks/catalogue';
import {useBackAction} from '../../../src/hooks/useBackAction';
import ExerciseBrowser from '../library/ExerciseBrowser';

const ExercisePicker = ({patient, excludedIds, onAdd, onClose}) => {
  const {t} = useTranslation();
  const catalogue = useCatalogue();
  const [selectedIds, setSelectedIds] = useState([]);
  useBackAction(onClose);

  const footer = (
    <Button
      label={t('plan.addSelected', {count: selectedIds.length})}
      disabled={selectedIds.length === 0}
      onPress={() => onAdd(selectedIds.map(id => catalogue[id]))}
    />
  );

  return (
    <Screen
      isScrollable={false}
      isFullWidth
      header={
        <ScreenHeader
          title={t('plan.addFromLibrary')}
          subtitle={patient.displayName}
          onBack={onClose}
        />
      }
      footer={footer}>
      <ExerciseBrowser
        exercises={Object.values(catalogue).filter(
          ({id}) => !excludedIds.includes(id),
        )}
        preferredDisciplines={patient.disciplines}
        selectedIds={selectedIds}
        onPress={({id}) => setSelectedIds(toggleValue(selectedIds, id))}
      />
    </Screen>
  );
};

export default ExercisePicker;
