import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ExerciseFacts from './ExerciseFacts';
import Button from '../../../components/Button';
import StepperField from '../../../components/fields/StepperField';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import TwoColumns from '../../../components/TwoColumns';
import {useHasTwoColumns} from '../../../components/useHasTwoColumns';
import {useCatalogue} from '../../../src/hooks/catalogue';
import InstructionVideo from '../../player/instructions/InstructionVideo';

const ExerciseDetailScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {exerciseId} = route.params;
  const exercise = useCatalogue()[exerciseId];
  const [level, setLevel] = useState(exercise.minLevel);

  const header = (
    <ScreenHeader
      title={t(`catalogue.titles.${exerciseId}`)}
      subtitle={t(`catalogue.domains.${exercise.domain}`)}
      onBack={navigation.goBack}
    />
  );
  const footer = (
    <>
      <StepperField
        label={t('plan.fields.level')}
        value={level}
        onChange={setLevel}
        min={exercise.minLevel}
        max={exercise.maxLevel}
      />
      <Button
        icon="play"
        label={t('library.try', {level})}
        onPress={() =>
          navigation.navigate('ExerciseTrial', {exerciseId, level})
        }
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} isFullWidth={useHasTwoColumns()}>
      <TwoColumns
        leading={<InstructionVideo exercise={exercise} affectedSide="right" />}>
        <ExerciseFacts exercise={exercise} />
      </TwoColumns>
    </Screen>
  );
};

export default ExerciseDetailScreen;
