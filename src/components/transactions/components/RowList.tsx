import { useScrollToTop } from '@react-navigation/native';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveQuery } from '../../../hooks/useLiveQuery';
import { useRowPages } from '../../../hooks/useRowPages';
import { useServices } from '../../../hooks/useServices';
import { useSyncRefreshControl } from '../../../hooks/useSyncRefreshControl';
import { useToday } from '../../../hooks/useToday';
import type { MarkedRow } from '../../../services/books/possibleRepeats';
import type { RowFilter } from '../../../services/books/rowFilter';
import type { WindowBounds } from '../../../services/books/rowWindow';
import { spacing } from '../../../theme';
import { QueryStatus, VirtualList } from '../../ui';
import { HEADER_ITEM, loadListContent, type ListItem } from '../listItems';
import { DayHeading } from './DayHeading';

const HEADER_ONLY = [HEADER_ITEM];

interface RowListProps {
  /** Must be memoized. */
  filter: RowFilter;
  header: ReactNode;
  /** The query behind `header`. The list shows one error state for it and its own. */
  headerQuery: LiveQuery<unknown>;
  emptyState: ReactNode;
  /** A new function renders every row again. */
  renderRow(row: MarkedRow): ReactNode;
  isGroupedByDay?: boolean;
  /** Room under the last row for a floating button. */
  bottomInset?: number;
}

const getItemKey = (item: ListItem) => item.key;
const getItemType = (item: ListItem) => item.type;

interface RowItemProps extends Pick<RowListProps, 'renderRow'> {
  row: MarkedRow;
}

const RowItem = memo(({ row, renderRow }: RowItemProps) => (
  <View style={styles.row}>{renderRow(row)}</View>
));

/** The live list of the rows that match `filter`, newest first. */
export function RowList({
  filter,
  header,
  headerQuery,
  emptyState,
  renderRow,
  isGroupedByDay = false,
  bottomInset = 0,
}: RowListProps) {
  const { store } = useServices();
  const today = useToday();
  const refreshControl = useSyncRefreshControl();
  const loadContent = useCallback(
    (bounds: WindowBounds) =>
      loadListContent(store, filter, { ...bounds, isGroupedByDay }),
    [store, filter, isGroupedByDay]
  );
  const { content, resetCount, query, loadMore, loadPrevious, loadFirstPage } =
    useRowPages(loadContent);

  // Pressing the open tab returns to the newest row, which the window may have dropped.
  const tabPressRef = useRef<{ scrollToTop(): void }>(null);
  useImperativeHandle(tabPressRef, () => ({ scrollToTop: loadFirstPage }));
  useScrollToTop(tabPressRef);

  const status = {
    hasFailed: query.hasFailed || headerQuery.hasFailed,
    reload() {
      query.reload();
      headerQuery.reload();
    },
  };

  function renderItem({ item, target }: ListRenderItemInfo<ListItem>) {
    if (item.type === 'header') {
      return (
        <View style={styles.header}>
          {header}
          {status.hasFailed && <QueryStatus query={status} />}
        </View>
      );
    }
    if (item.type === 'day' || target === 'StickyHeader') {
      return (
        <DayHeading
          day={item.day}
          today={today}
          totals={content?.totalsByDay.get(item.day.from)}
        />
      );
    }
    return <RowItem row={item.row} renderRow={renderRow} />;
  }

  // Mounting with the header and the rows together lays the list out once.
  if (query.isPending || headerQuery.isPending) {
    return <QueryStatus query={status} />;
  }

  return (
    <VirtualList
      // Remounts at the top. Scrolling there would race with the list's own position keeping.
      key={resetCount}
      testID="row-list"
      data={content?.items ?? HEADER_ONLY}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      stickyHeaderIndices={content?.dayIndices}
      onEndReached={loadMore}
      onStartReached={loadPrevious}
      refreshControl={refreshControl}
      ListFooterComponent={
        <View
          style={[
            styles.footer,
            { paddingBottom: bottomInset + spacing.medium },
          ]}
        >
          {!content?.rows.length &&
            !status.hasFailed &&
            (query.isStale ? <QueryStatus query={status} /> : emptyState)}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.medium,
  },
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
  footer: { paddingHorizontal: spacing.gutter },
});
