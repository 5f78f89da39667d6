import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Dialog, ErrorText, ProgressBar } from '../../ui';
import type { Exporter } from '../hooks/useExport';
import { TooManyRowsSheet } from './TooManyRowsSheet';

interface ExportStatusProps {
  exporter: Exporter;
}

/** The second tap of a double tap lands outside the dialog, and must not cancel the export. */
function ignoreCloseRequest(): void {}

/** The dialog or sheet for the exporter's state. */
export function ExportStatus({ exporter }: ExportStatusProps) {
  const { t } = useTranslation();
  const { state, errorMessage, startExport, dismissExport } = exporter;
  const cancelButton = (
    <Button
      isCompact
      variant="secondary"
      label={t('common.cancel')}
      onPress={dismissExport}
    />
  );

  switch (state.status) {
    case 'idle':
      return null;
    case 'running': {
      const title = t(`export.progress.${state.task.format}`);
      return (
        <Dialog
          title={title}
          message={t('export.progressHint')}
          onClose={ignoreCloseRequest}
        >
          <ProgressBar label={title} fraction={state.fraction} />
          {cancelButton}
        </Dialog>
      );
    }
    case 'failed':
      return (
        <Dialog title={t('export.failedTitle')} onClose={dismissExport}>
          <ErrorText message={errorMessage} />
          <ButtonRow>
            {cancelButton}
            <Button
              isCompact
              label={t('common.retry')}
              onPress={() => startExport(state.task)}
            />
          </ButtonRow>
        </Dialog>
      );
    case 'tooManyRows':
      return (
        <TooManyRowsSheet
          request={state.request}
          rowCount={state.rowCount}
          onExport={startExport}
          onClose={dismissExport}
        />
      );
  }
}
