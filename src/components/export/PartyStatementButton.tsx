import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import type { Party } from '../../types/records';
import { Button } from '../ui';
import { ExportStatus } from './components/ExportStatus';
import { useExport } from './hooks/useExport';

interface PartyStatementButtonProps {
  party: Pick<Party, 'id' | 'name'>;
}

export function PartyStatementButton({ party }: PartyStatementButtonProps) {
  const { t } = useTranslation();
  const exporter = useExport();
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={FileText}
        label={t('export.exportPdf')}
        onPress={() =>
          exporter.startExport({ format: 'pdf', request: { party } })
        }
      />
      <ExportStatus exporter={exporter} />
    </>
  );
}
