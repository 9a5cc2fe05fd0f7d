import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '../../../../components/Button';
import MenuDialog from '../../../../components/MenuDialog';
import QueryContent from '../../../../components/QueryContent';
import {useSessions} from '../../../../src/hooks/sessions';
import ChartCard from '../progress/ChartCard';
import MeasureCharts from '../progress/MeasureCharts';
import {useMeasures} from '../progress/useMeasures';

const TrendCard = ({recentSessions}) => {
  const {t} = useTranslation();
  const {exerciseId} = recentSessions[0];
  const sessions = recentSessions.filter(
    session => session.exerciseId === exerciseId,
  );
  const measures = useMeasures(sessions);
  const [measureName, setMeasureName] = useState(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const measure =
    measures.find(({name}) => name === measureName) ?? measures[0];
  const title = t(`catalogue.titles.${exerciseId}`);

  const selectMeasure = name => {
    setMeasureName(name);
    setIsChoosing(false);
  };

  const measureButton = (
    <Button
      variant="text"
      label={measure.label}
      trailingIcon="chevron-down"
      onPress={() => setIsChoosing(true)}
    />
  );

  return (
    <ChartCard title={title} caption={measure.caption} control={measureButton}>
      <MeasureCharts measure={measure} sessions={sessions} />
      {isChoosing && (
        <MenuDialog
          title={title}
          options={measures.map(({name, label}) => ({value: name, label}))}
          onSelect={selectMeasure}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </ChartCard>
  );
};

/** A chart of the exercise that was practised last, over the patient's recent sessions. */
const LatestTrend = ({patientId}) => (
  <QueryContent queries={[useSessions(patientId)]} skeletonRowCount={2}>
    {sessions => sessions.length > 0 && <TrendCard recentSessions={sessions} />}
  </QueryContent>
);

export default LatestTrend;
