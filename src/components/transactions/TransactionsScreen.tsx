import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MarkedRow } from '../../services/books/possibleRepeats';
import { parseSearchTerms } from '../../services/books/searchTerms';
import { spacing } from '../../theme';
import { EntrySheet } from '../entries';
import { ExportCsvButton } from '../export';
import { Button, EmptyState, Screen, SearchField } from '../ui';
import { FilterChips } from './components/FilterChips';
import { MatchTotalCard } from './components/MatchTotalCard';
import { RowList } from './components/RowList';
import { SwipeToDelete } from './components/SwipeToDelete';
import { TransactionCard } from './components/TransactionCard';
import { useDeleteRow } from './hooks/useDeleteRow';
import { useRowFilter } from './hooks/useRowFilter';
import { useRowList } from './hooks/useRowList';

export function TransactionsScreen() {
  const { t } = useTranslation();
  const filterState = useRowFilter();
  const { filter } = filterState;
  const pages = useRowList(filter, { isGroupedByDay: true });
  const totals = pages.content?.totals;
  const deleteRow = useDeleteRow();
  const [isAddingEntry, setIsAddingEntry] = useState(false);
  const hasMatches = Boolean(pages.content?.rows.length);
  const isReferenceShown = Boolean(parseSearchTerms(filter.search)?.reference);
  const renderRow = useCallback(
    (row: MarkedRow) => (
      <SwipeToDelete rowId={row.id} onDelete={() => deleteRow(row)}>
        {(isSwiping) => (
          <TransactionCard
            row={row}
            isReferenceShown={isReferenceShown}
            isSwiping={isSwiping}
            onDelete={() => deleteRow(row)}
          />
        )}
      </SwipeToDelete>
    ),
    [deleteRow, isReferenceShown]
  );

  const emptyState = filterState.isFiltered ? (
    <EmptyState
      icon={SearchX}
      title={t('transactions.noMatchTitle')}
      hint={t(
        filter.search
          ? 'transactions.noSearchMatchHint'
          : 'transactions.noMatchHint'
      )}
    >
      <Button
        isCompact
        variant="secondary"
        label={t('transactions.clearFilters')}
        onPress={filterState.clearFilter}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={ReceiptText}
      title={t('transactions.emptyTitle')}
      hint={t('transactions.emptyHint')}
    >
      <Button
        icon={Plus}
        label={t('transactions.addFirstEntry')}
        onPress={() => setIsAddingEntry(true)}
      />
    </EmptyState>
  );

  return (
    <Screen
      title={t('tabs.transactions')}
      isScrollable={false}
      actions={hasMatches && <ExportCsvButton filter={filter} />}
    >
      <View style={styles.search}>
        <SearchField
          label={t('transactions.search')}
          value={filterState.searchText}
          onChangeText={filterState.setSearchText}
        />
      </View>
      <RowList
        pages={pages}
        header={
          <>
            <FilterChips filterState={filterState} />
            {hasMatches && totals && <MatchTotalCard totals={totals} />}
          </>
        }
        emptyState={emptyState}
        renderRow={renderRow}
      />
      {isAddingEntry && <EntrySheet onClose={() => setIsAddingEntry(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
});
