import QueryContent, {hasData} from './QueryContent';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

/**
 * QueryContent for a whole screen: `children(...data)` renders its own Screen,
 * and the loading and error states get one with `title` and `onBack`.
 */
const QueryScreen = ({queries, title, onBack, children}) => {
  if (queries.every(hasData)) {
    return children(...queries.map(query => query.data));
  }
  return (
    <Screen header={<ScreenHeader title={title} onBack={onBack} />}>
      <QueryContent queries={queries} />
    </Screen>
  );
};

export default QueryScreen;
