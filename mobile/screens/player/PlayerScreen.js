import RecordedTask from './task/RecordedTask';

const PlayerScreen = ({navigation, route}) => (
  <RecordedTask
    assignment={route.params.assignment}
    onResult={result => navigation.replace('Ratings', result)}
    onClose={() => navigation.popToTop()}
  />
);

export default PlayerScreen;
