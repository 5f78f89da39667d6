import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import type { RowFilter } from '../../services/books/rowFilter';
import { Button, TitleBarAction } from '../ui';
import { ExportStatus } from './components/ExportStatus';
import { useExport } from './hooks/useExport';

interface ExportCsvButtonProps {
  filter: RowFilter;
}

/** For a screen's title bar. */
export function ExportCsvButton({ filter }: ExportCsvButtonProps) {
  const { t } = useTranslation();
  const exporter = useExport();
  return (
    <TitleBarAction>
      <Button
        isCompact
        variant="secondary"
        icon={FileSpreadsheet}
        label={t('export.exportCsv')}
        onPress={() => exporter.startExport({ format: 'csv', filter })}
      />
      <ExportStatus exporter={exporter} />
    </TitleBarAction>
  );
}
