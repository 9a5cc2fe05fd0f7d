import RatingsView from './ratings/RatingsView';
import {useTherapyRecord} from '../../src/hooks/therapyRecord';
import {isLongEnough} from '../../src/therapy/sessions';

const RatingsScreen = ({navigation, route}) => {
  const {draft, isPainful} = route.params;
  const {profile} = useTherapyRecord();

  const leaveRatings = session => {
    navigation.popToTop();
    if (isLongEnough(session)) {
      navigation.navigate('Summary', {session});
    }
    if (isPainful) {
      navigation.navigate('Help');
    }
  };

  return (
    <RatingsView
      draft={draft}
      profile={profile}
      isPainful={isPainful}
      onSaved={leaveRatings}
    />
  );
};

export default RatingsScreen;
