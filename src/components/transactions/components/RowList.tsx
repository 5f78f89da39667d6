import { useScrollToTop } from '@react-navigation/native';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RowPages } from '../../../hooks/useRowPages';
import { useSyncRefreshControl } from '../../../hooks/useSyncRefreshControl';
import { useToday } from '../../../hooks/useToday';
import type { MarkedRow } from '../../../services/books/possibleRepeats';
import { spacing } from '../../../theme';
import { isShallowEqual } from '../../../utils/shallowEqual';
import { QueryStatus, VirtualList } from '../../ui';
import { HEADER_ITEM, type ListContent, type ListItem } from '../listItems';
import { DayHeading } from './DayHeading';

const HEADER_ONLY = [HEADER_ITEM];

interface RowListProps {
  pages: RowPages<ListContent>;
  header: ReactNode;
  emptyState: ReactNode;
  /** A new function renders every row again. */
  renderRow(row: MarkedRow): ReactNode;
  /** Room under the last row for a floating button. */
  bottomInset?: number;
}

const getItemKey = (item: ListItem) => item.key;
const getItemType = (item: ListItem) => item.type;

interface RowItemProps extends Pick<RowListProps, 'renderRow'> {
  row: MarkedRow;
}

// A reload makes new row objects. Comparing their fields renders only the rows that changed.
const RowItem = memo(
  ({ row, renderRow }: RowItemProps) => (
    <View style={styles.row}>{renderRow(row)}</View>
  ),
  (previous, next) =>
    previous.renderRow === next.renderRow &&
    isShallowEqual(previous.row, next.row)
);

/** Shows the result of `useRowList`, newest first. */
export function RowList({
  pages: { content, resetCount, query, loadMore, loadPrevious, loadFirstPage },
  header,
  emptyState,
  renderRow,
  bottomInset = 0,
}: RowListProps) {
  const today = useToday();
  const refreshControl = useSyncRefreshControl();

  // Pressing the open tab returns to the newest row, which the window may have dropped.
  const tabPressRef = useRef<{ scrollToTop(): void }>(null);
  useImperativeHandle(tabPressRef, () => ({ scrollToTop: loadFirstPage }));
  useScrollToTop(tabPressRef);

  function renderItem({ item, target }: ListRenderItemInfo<ListItem>) {
    if (item.type === 'header') {
      return (
        <View style={styles.header}>
          {header}
          {query.hasFailed && <QueryStatus query={query} />}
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
  if (query.isPending) {
    return <QueryStatus query={query} />;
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
            !query.hasFailed &&
            (query.isStale ? <QueryStatus query={query} /> : emptyState)}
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
