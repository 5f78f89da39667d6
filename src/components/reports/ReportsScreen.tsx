import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useToday } from '../../hooks/useToday';
import { buildBarChart } from '../../services/reports/barChart';
import { getReport } from '../../services/reports/report';
import { spacing } from '../../theme';
import type { PeriodUnit } from '../../utils/periods';
import { QueryStatus, Screen, SegmentedControl } from '../ui';
import { PeriodStepper } from './components/PeriodStepper';
import { ReportChart } from './components/ReportChart';
import { ReportDetails } from './components/ReportDetails';
import { ReportExport } from './components/ReportExport';
import { ReportTotal } from './components/ReportTotal';
import { useChartSize } from './hooks/useChartSize';

const UNITS: PeriodUnit[] = ['day', 'week', 'month'];

export function ReportsScreen() {
  const { t } = useTranslation();
  const { store } = useServices();
  const today = useToday();
  const refreshControl = useSyncRefreshControl();
  const { width, barCount } = useChartSize();
  const [unit, setUnit] = useState<PeriodUnit>('day');
  const [offset, setOffset] = useState(0);
  const query = useLiveQuery(
    useCallback(
      () =>
        getReport(store, { unit, currentTime: today.from, offset, barCount }),
      [store, unit, today, offset, barCount]
    )
  );
  const report = query.data;
  const chart = report && buildBarChart(t, report);

  function selectUnit(selectedUnit: PeriodUnit): void {
    setUnit(selectedUnit);
    setOffset(0);
  }

  return (
    <Screen
      title={t('tabs.reports')}
      refreshControl={refreshControl}
      actions={
        report &&
        chart && <ReportExport range={report.selected.range} chart={chart} />
      }
    >
      <View style={styles.header}>
        <SegmentedControl
          label={t('reports.unitLabel')}
          options={UNITS.map((value) => ({
            value,
            label: t(`reports.units.${value}`),
          }))}
          selected={unit}
          onSelect={selectUnit}
        />
        <PeriodStepper
          unit={unit}
          offset={offset}
          today={today}
          onSelectOffset={setOffset}
        />
        {report && <ReportTotal totals={report.selected.totals} />}
      </View>
      {report && chart ? (
        <>
          <ReportChart chart={chart} width={width} onSelectOffset={setOffset} />
          <ReportDetails report={report} />
        </>
      ) : (
        <QueryStatus query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.tiny },
});
