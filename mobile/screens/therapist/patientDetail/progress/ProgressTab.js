import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import AssessmentProgress from './AssessmentProgress';
import ExerciseProgress from './ExerciseProgress';
import Chip from '../../../../components/Chip';
import ChipScroller from '../../../../components/ChipScroller';
import QueryContent from '../../../../components/QueryContent';
import {usePlannedExerciseIds} from '../../../../src/hooks/patientHistory';

const ASSESSMENTS_TOPIC = 'assessments';

/** A topic is the assessments or one of `exerciseIds`. */
const TopicView = ({exerciseIds, ...contentProps}) => {
  const {t} = useTranslation();
  const [topic, setTopic] = useState(exerciseIds[0] ?? ASSESSMENTS_TOPIC);

  const renderChip = (value, label) => (
    <Chip
      key={value}
      label={label}
      isSelected={value === topic}
      onPress={() => setTopic(value)}
    />
  );

  return (
    <>
      {exerciseIds.length > 0 && (
        <ChipScroller label={t('patientDetail.tabs.progress')}>
          {renderChip(
            ASSESSMENTS_TOPIC,
            t('patientDetail.progress.assessments'),
          )}
          {exerciseIds.map(id => renderChip(id, t(`catalogue.titles.${id}`)))}
        </ChipScroller>
      )}
      <ScrollView key={topic} contentContainerStyle={styles.content}>
        {topic === ASSESSMENTS_TOPIC ? (
          <AssessmentProgress {...contentProps} />
        ) : (
          <ExerciseProgress {...contentProps} exerciseId={topic} />
        )}
      </ScrollView>
    </>
  );
};

const ProgressTab = ({patient, columnCount}) => (
  <QueryContent queries={[usePlannedExerciseIds(patient.id)]}>
    {exerciseIds => (
      <TopicView
        exerciseIds={exerciseIds}
        patientId={patient.id}
        columnCount={columnCount}
      />
    )}
  </QueryContent>
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: 12, paddingBottom: 16},
});

export default ProgressTab;
