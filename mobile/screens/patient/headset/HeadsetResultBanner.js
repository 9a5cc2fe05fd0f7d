import {useNavigation} from '@react-navigation/native';

import PendingJobBanners from './PendingJobBanners';
import {useTherapyRecord} from '../../../src/hooks/therapyRecord';

/** Leads the signed-in patient back to an open job or an unrated result. */
const HeadsetResultBanner = () => {
  const navigation = useNavigation();
  const {profile, sessions} = useTherapyRecord();
  return (
    <PendingJobBanners
      profile={profile}
      sessions={sessions}
      onResume={params => navigation.navigate('Headset', params)}
      onResult={params => navigation.navigate('Ratings', params)}
    />
  );
};

export default HeadsetResultBanner;
