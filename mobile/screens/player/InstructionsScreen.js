import InstructionsView from './instructions/InstructionsView';
import {useTherapyRecord, useToday} from '../../src/hooks/therapyRecord';
import {getSessionDurationSec, isResting} from '../../src/schedule/today';
import HeadsetButton from '../patient/headset/HeadsetButton';

const InstructionsScreen = ({navigation, route}) => {
  const {profile, plans, painAlerts} = useTherapyRecord();
  const openedItem = route.params.planItem;
  // A plan version that arrives while this screen is open applies at once.
  const planItem =
    plans
      .at(-1)
      .items.find(item => item.exerciseId === openedItem.exerciseId) ??
    openedItem;
  const assignment = {
    profile,
    planItem,
    level: planItem.level,
    durationSec: getSessionDurationSec(useToday(), planItem),
  };

  return (
    <InstructionsView
      assignment={assignment}
      needsRest={isResting(painAlerts, planItem.exerciseId)}
      onStart={() => navigation.replace('Player', {assignment})}
      onBack={navigation.goBack}>
      <HeadsetButton
        planItem={planItem}
        onStart={() => navigation.replace('Headset', {assignment})}
      />
    </InstructionsView>
  );
};

export default InstructionsScreen;
