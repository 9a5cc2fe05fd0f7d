import HeadsetView from './HeadsetView';

const HeadsetScreen = ({navigation, route}) => {
  const {assignment, initialJob} = route.params;
  return (
    <HeadsetView
      assignment={assignment}
      initialJob={initialJob}
      onResult={result => navigation.replace('Ratings', result)}
      onUseTablet={() => navigation.replace('Player', {assignment})}
      onClose={() => navigation.popToTop()}
    />
  );
};

export default HeadsetScreen;
