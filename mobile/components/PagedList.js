import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';

import QueryContent from './QueryContent';
import Skeleton from './Skeleton';
import StaleDataBanner from './StaleDataBanner';
import {usePullToRefresh} from './usePullToRefresh';

const getRowId = row => row.id;

/** A virtualized list of a paged `query`, with its loading, error and empty states. */
const PagedList = ({query, renderRow, emptyState, extraData}) => {
  const refreshProps = usePullToRefresh(query.refetch);

  const canLoadNextPage = query.hasNextPage && !query.isFetching;

  return (
    <QueryContent queries={[query]}>
      {rows => (
        <FlashList
          data={rows}
          extraData={extraData}
          keyExtractor={getRowId}
          renderItem={({item}) => (
            <View style={styles.row}>{renderRow(item)}</View>
          )}
          ListHeaderComponent={
            query.isError ? (
              <View style={styles.row}>
                <StaleDataBanner query={query} />
              </View>
            ) : null
          }
          ListEmptyComponent={emptyState}
          ListFooterComponent={
            query.isFetchingNextPage ? <Skeleton rowCount={1} /> : null
          }
          contentContainerStyle={styles.content}
          // FlashList reports the end only once, so the handler is absent while it could not act.
          onEndReached={
            canLoadNextPage ? () => query.fetchNextPage() : undefined
          }
          onEndReachedThreshold={2}
          // A row that moves to the top must become visible.
          maintainVisibleContentPosition={{disabled: true}}
          keyboardShouldPersistTaps="handled"
          {...refreshProps}
        />
      )}
    </QueryContent>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  row: {paddingBottom: 10},
});

export default PagedList;
