import {useTranslation} from 'react-i18next';

import Button from './Button';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';
import {useFormat} from '../src/locales/useFormat';

export const hasData = query => query.data !== undefined;

/**
 * Renders `children(...data)` once every one of `queries` has data. Until then
 * it shows a skeleton, or the error with a retry.
 */
const QueryContent = ({queries, skeletonRowCount, children}) => {
  const {t} = useTranslation();
  const {formatError} = useFormat();

  if (queries.every(hasData)) {
    return children(...queries.map(query => query.data));
  }
  const failedQueries = queries.filter(
    query => query.isError && !hasData(query),
  );
  if (failedQueries.length === 0) {
    return <Skeleton rowCount={skeletonRowCount} />;
  }
  return (
    <EmptyState
      picture="cloud"
      tone="information"
      title={t('common.loadFailed')}
      message={formatError(failedQueries[0].error)}>
      <Button
        variant="tonal"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => failedQueries.forEach(query => query.refetch())}
      />
    </EmptyState>
  );
};

export default QueryContent;
