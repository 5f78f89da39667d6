import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PDF_ROWS, type StatementRequest } from '../../../services/export';
import { formatCount } from '../../../utils/formatCount';
import { DateRangeSheet } from '../../transactions/components/DateRangeSheet';
import { AppText, ListRow, Sheet } from '../../ui';
import type { ExportTask } from '../hooks/useExport';

interface TooManyRowsSheetProps {
  request: StatementRequest;
  rowCount: number;
  onExport(task: ExportTask): void;
  onClose(): void;
}

export function TooManyRowsSheet({
  request: { range, party },
  rowCount,
  onExport,
  onClose,
}: TooManyRowsSheetProps) {
  const { t } = useTranslation();
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const requestPdf = (request: StatementRequest) =>
    onExport({ format: 'pdf', request });
  const requestCsv = () =>
    onExport({ format: 'csv', filter: { range, partyId: party?.id } });

  if (isChoosingRange) {
    return (
      <DateRangeSheet
        range={range}
        onSelect={(chosenRange) => requestPdf({ range: chosenRange, party })}
        onClose={() => setIsChoosingRange(false)}
      />
    );
  }
  return (
    <Sheet title={t('export.tooManyRows.title')} onClose={onClose}>
      <AppText color="secondary">
        {t('export.tooManyRows.message', {
          rowCount: formatCount(rowCount),
          limit: formatCount(MAX_PDF_ROWS),
        })}
      </AppText>
      <ListRow
        icon={CalendarRange}
        title={t('export.tooManyRows.chooseDates')}
        description={t('export.tooManyRows.chooseDatesHint')}
        onPress={() => setIsChoosingRange(true)}
      />
      <ListRow
        icon={FileText}
        title={t('export.daySummary')}
        description={t('export.tooManyRows.daySummaryHint')}
        onPress={() => requestPdf({ range, party, isDaySummary: true })}
      />
      <ListRow
        icon={FileSpreadsheet}
        title={t('export.exportCsv')}
        description={t('export.tooManyRows.csvHint')}
        onPress={requestCsv}
      />
    </Sheet>
  );
}
