import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import { Divider } from './Layout';
import { NextPageState, type Pagination } from './NextPageState';
import { useRefreshControl } from './useRefreshControl';

type Props<Item> = {
  items: readonly Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
  /** `rows` joins the items into one card; `cards` spaces items that draw their own surface. */
  layout?: 'rows' | 'cards';
  header?: ReactElement;
  footer?: ReactElement;
  empty: ReactElement;
  onRefresh?(): unknown;
  /** Loads the next page when the end of the list is near. */
  pagination?: Pagination;
};

/** A virtualized list. Put it in a `Screen` with `isScrollable={false}`. */
export function CardList<Item>(props: Props<Item>): ReactNode {
  const { items, renderItem, layout = 'rows', header, footer, pagination } = props;
  const { colors } = useTheme();
  const renderRow = (item: Item, index: number): ReactElement => (
    <View
      style={[
        { backgroundColor: colors.card },
        index === 0 && styles.first,
        index === items.length - 1 && styles.last,
      ]}
    >
      {index > 0 && <Divider />}
      {renderItem(item)}
    </View>
  );
  // After a failure the footer changes the list's length, which would request the page without end.
  const handleEndReached = (): unknown =>
    pagination?.hasNextPage && !pagination.isFetchNextPageError && pagination.fetchNextPage();
  return (
    <FlatList
      data={items}
      keyExtractor={props.getKey}
      renderItem={({ item, index }) =>
        layout === 'rows' ? (
          renderRow(item, index)
        ) : (
          <View style={styles.card}>{renderItem(item)}</View>
        )
      }
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListFooterComponent={
        <View style={styles.footer}>
          {pagination && <NextPageState pagination={pagination} />}
          {footer}
        </View>
      }
      ListEmptyComponent={props.empty}
      refreshControl={useRefreshControl(props.onRefresh)}
      onEndReached={handleEndReached}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl + spacing.sm },
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { gap: spacing.md, marginTop: spacing.md },
  card: { marginBottom: spacing.md },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
