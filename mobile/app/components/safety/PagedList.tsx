import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { t } from '../../../locales';
import type { ListPage } from '../../../services/api/safety';
import { Button } from '../Button';
import type { EmptyStateProps } from '../EmptyState';
import { QueryView } from '../QueryView';

interface PagedListProps<Row> {
  query: {
    data?: { pages: ListPage<Row>[] };
    error?: unknown;
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    refetch(): unknown;
    fetchNextPage(): unknown;
  };
  empty: EmptyStateProps;
  keyOf(row: Row): string;
  children(row: Row): ReactElement;
}

export function PagedList<Row>({
  query,
  empty,
  keyOf,
  children,
}: PagedListProps<Row>): ReactElement {
  // A row can slip onto the next page between two fetches.
  const byKey = new Map(
    query.data?.pages.flatMap(page => page.rows).map(row => [keyOf(row), row])
  );
  return (
    <QueryView query={query} empty={{ ...empty, when: () => byKey.size === 0 }}>
      {() => (
        <FlatList
          data={[...byKey.values()]}
          keyExtractor={keyOf}
          renderItem={({ item }) => children(item)}
          contentContainerStyle={styles.list}
          ListFooterComponent={
            query.hasNextPage ? (
              <Button
                variant='plain'
                label={t('safety.showMore')}
                busy={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            ) : null
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ list: { paddingVertical: SPACE.sm } });
