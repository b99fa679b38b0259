import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import Button from './Button';
import EmptyState from './EmptyState';
import NoSearchResults from './NoSearchResults';
import PullToRefresh from './PullToRefresh';
import QueryFallback from './QueryFallback';

const CardSeparator = () => <View style={styles.separator} />;

// `query` is the result of a list hook. leadingItems precede its items, and are
// shown while it loads. With a `search` text, an empty list says "No matches".
const PagedList = ({
  query,
  leadingItems = [],
  search,
  emptyState,
  header,
  footer,
  onRefresh = query.refetch,
  ...listProps
}) => {
  const { t } = useTranslation();
  const items = [...leadingItems, ...query.items];
  const hasNoData =
    query.items.length === 0 && (query.isPending || query.isError);

  const renderListEnd = () => {
    if (hasNoData) {
      return <QueryFallback query={query} />;
    }
    if (items.length === 0) {
      return search ? (
        <NoSearchResults />
      ) : (
        <EmptyState icon="tray" title={t('states.empty')} {...emptyState} />
      );
    }
    // onEndReached does not fire again after a failed page, so there is a button too.
    return (
      query.hasNextPage && (
        <Button
          isCompact
          requiresNetwork
          variant="secondary"
          label={t('actions.loadMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )
    );
  };

  return (
    <FlatList
      data={items}
      keyExtractor={item => item.id}
      keyboardShouldPersistTaps="handled"
      onEndReached={query.fetchNextPage}
      onEndReachedThreshold={0.5}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={header || null}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={
        <View style={styles.footer}>
          {renderListEnd()}
          {footer}
        </View>
      }
      ListFooterComponentStyle={styles.footerContainer}
      {...listProps}
    />
  );
};

export default PagedList;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  separator: { height: SPACING.md },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  footerContainer: { flexGrow: 1 },
  footer: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.md },
});
