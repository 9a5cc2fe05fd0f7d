import {useTranslation} from 'react-i18next';

import Button from './Button';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';
import {useAnnouncement} from './useAnnouncement';
import {useFormat} from '../src/locales/useFormat';

export const hasData = query => query.data !== undefined;

const LoadError = ({failedQueries}) => {
  const {t} = useTranslation();
  const {formatError} = useFormat();
  const title = t('common.loadFailed');
  const message = formatError(failedQueries[0].error);
  useAnnouncement(`${title}. ${message}`);

  return (
    <EmptyState
      picture="cloud"
      tone="information"
      title={title}
      message={message}>
      <Button
        variant="tonal"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => failedQueries.forEach(query => query.refetch())}
      />
    </EmptyState>
  );
};

/**
 * Renders `children(...data)` once every one of `queries` has data. Until then
 * it shows a skeleton, or the error with a retry.
 */
const QueryContent = ({queries, skeletonRowCount, children}) => {
  if (queries.every(hasData)) {
    return children(...queries.map(query => query.data));
  }
  const failedQueries = queries.filter(
    query => query.isError && !hasData(query),
  );
  return failedQueries.length > 0 ? (
    <LoadError failedQueries={failedQueries} />
  ) : (
    <Skeleton rowCount={skeletonRowCount} />
  );
};

export default QueryContent;
