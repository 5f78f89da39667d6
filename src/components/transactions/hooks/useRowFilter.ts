import { useEffect, useMemo, useState } from 'react';
import { useToday } from '../../../hooks/useToday';
import type { RowFilter } from '../../../services/books/rowFilter';
import type { TimeRange, UpiApp } from '../../../types/records';
import {
  findRangePreset,
  getPresetRange,
  type RangePreset,
} from '../../../utils/rangePresets';

// Queries share one connection, so one per keystroke would queue up on a slow phone.
const SEARCH_DEBOUNCE_MS = 120;

export interface RowFilterState {
  filter: RowFilter;
  isFiltered: boolean;
  searchText: string;
  setSearchText(text: string): void;
  selectRange(range: TimeRange | undefined): void;
  selectApp(upiApp: UpiApp | undefined): void;
  clearFilter(): void;
}

export function useRowFilter(): RowFilterState {
  const today = useToday();
  // A preset is kept by name, so that "Today" moves on at midnight.
  const [dates, setDates] = useState<RangePreset | TimeRange>();
  const [upiApp, setUpiApp] = useState<UpiApp>();
  const [searchText, setSearchText] = useState('');
  const [search, setSearch] = useState('');

  useEffect(() => {
    const timer = setTimeout(
      () => setSearch(searchText.trim()),
      SEARCH_DEBOUNCE_MS
    );
    return () => clearTimeout(timer);
  }, [searchText]);

  const range = useMemo(
    () =>
      typeof dates === 'string' ? getPresetRange(dates, today.from) : dates,
    [dates, today]
  );
  const filter = useMemo(
    () => ({ range, upiApp, search }),
    [range, upiApp, search]
  );

  return {
    filter,
    isFiltered: Boolean(range || upiApp || search),
    searchText,
    setSearchText,
    selectRange: (selected) =>
      setDates(findRangePreset(selected, today.from) ?? selected),
    selectApp: setUpiApp,
    clearFilter() {
      setDates(undefined);
      setUpiApp(undefined);
      setSearchText('');
      setSearch('');
    },
  };
}
