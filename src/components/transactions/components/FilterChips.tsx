import Calendar from 'lucide-react-native/icons/calendar';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UPI_APPS } from '../../../../protocol/records';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme';
import type { UpiApp } from '../../../types/records';
import { formatDateRange } from '../../../utils/dateFormat';
import { findRangePreset } from '../../../utils/rangePresets';
import { Chip, OptionList, Sheet } from '../../ui';
import type { RowFilterState } from '../hooks/useRowFilter';
import { DateRangeSheet } from './DateRangeSheet';

interface FilterChipsProps {
  filterState: RowFilterState;
}

export function FilterChips({ filterState }: FilterChipsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'dates' | 'app' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { range, upiApp } = filterState.filter;
  const preset = findRangePreset(range, today.from);

  function selectApp(choice: UpiApp | 'all'): void {
    filterState.selectApp(choice === 'all' ? undefined : choice);
    closeSheet();
  }

  return (
    <View style={styles.chips}>
      <Chip
        icon={Calendar}
        label={
          range && !preset
            ? formatDateRange(t, range)
            : t(`dateRange.presets.${preset ?? 'all'}`)
        }
        isActive={range !== undefined}
        onPress={() => setOpenSheet('dates')}
      />
      <Chip
        icon={Smartphone}
        label={upiApp ? t(`apps.${upiApp}`) : t('transactions.allApps')}
        isActive={upiApp !== undefined}
        onPress={() => setOpenSheet('app')}
      />
      {openSheet === 'dates' && (
        <DateRangeSheet
          range={range}
          onSelect={filterState.selectRange}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'app' && (
        <Sheet title={t('transactions.appTitle')} onClose={closeSheet}>
          <OptionList
            label={t('transactions.appTitle')}
            options={[
              { value: 'all', label: t('transactions.allApps') },
              ...UPI_APPS.map((value) => ({
                value,
                label: t(`apps.${value}`),
              })),
            ]}
            selected={upiApp ?? 'all'}
            onSelect={selectApp}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
