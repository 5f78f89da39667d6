import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import type { CapturedChart } from '../../services/export';
import type { TimeRange } from '../../types/records';
import { Button, TitleBarAction } from '../ui';
import { ExportStatus } from './components/ExportStatus';
import { useExport } from './hooks/useExport';

interface ReportPdfButtonProps {
  range: TimeRange;
  captureChart(): Promise<CapturedChart>;
}

/** For a screen's title bar. */
export function ReportPdfButton({ range, captureChart }: ReportPdfButtonProps) {
  const { t } = useTranslation();
  const exporter = useExport();
  return (
    <TitleBarAction>
      <Button
        isCompact
        icon={FileText}
        label={t('export.exportPdf')}
        onPress={() =>
          exporter.startExport({
            format: 'pdf',
            request: { range },
            captureChart,
          })
        }
      />
      <ExportStatus exporter={exporter} />
    </TitleBarAction>
  );
}
