import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import type { RowFilter } from '../../../services/books/rowFilter';
import type { CoreServices } from '../../../services/coreServices';
import {
  ExportCancelledError,
  exportCsv,
  exportPdf,
  TooManyRowsError,
  type CapturedChart,
  type ExportOptions,
  type StatementRequest,
} from '../../../services/export';
import { useWaitUntilShown } from './useWaitUntilShown';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };
/** Progress is rounded to this many steps, so that few of its reports cause a render. */
const PROGRESS_STEP_COUNT = 50;

export type ExportTask =
  | { format: 'csv'; filter: RowFilter }
  | {
      format: 'pdf';
      request: StatementRequest;
      captureChart?(): Promise<CapturedChart>;
    };

export type ExportState =
  | { status: 'idle' }
  | { status: 'running'; task: ExportTask; fraction: number }
  | { status: 'failed'; task: ExportTask }
  | { status: 'tooManyRows'; request: StatementRequest; rowCount: number };

export interface Exporter {
  state: ExportState;
  errorMessage: string | null;
  /** Writes the file and opens the share sheet. */
  startExport(task: ExportTask): void;
  /** Cancels a running export, or dismisses its outcome. */
  dismissExport(): void;
}

async function writeFile(
  core: CoreServices,
  task: ExportTask,
  options: ExportOptions
): Promise<string> {
  if (task.format === 'csv') {
    return exportCsv(core, task.filter, options);
  }
  const chart = await task.captureChart?.();
  return exportPdf(core, { ...task.request, chart }, options);
}

export function useExport(): Exporter {
  const { t } = useTranslation();
  const services = useServices();
  const waitUntilShown = useWaitUntilShown();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const { runAction, errorMessage } = useAction(async (task: ExportTask) => {
    const controller = new AbortController();
    controllerRef.current = controller;
    let shownFraction: number | undefined;
    function showProgress(exactFraction: number): void {
      const fraction =
        Math.floor(exactFraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
      if (fraction !== shownFraction && !controller.signal.aborted) {
        shownFraction = fraction;
        setState({ status: 'running', task, fraction });
      }
    }

    try {
      showProgress(0);
      const path = await writeFile(services, task, {
        onProgress: showProgress,
        signal: controller.signal,
      });
      // The share sheet must not open over another app or the lock screen.
      await waitUntilShown();
      setState({ status: 'idle' });
      if (!controller.signal.aborted) {
        await services.device.externalApps.openShareSheet({
          title: t('export.shareTitle'),
          file: { path, mimeType: MIME_TYPES[task.format] },
        });
      }
    } catch (error) {
      if (error instanceof ExportCancelledError) {
        setState({ status: 'idle' });
      } else if (error instanceof TooManyRowsError && task.format === 'pdf') {
        const { rowCount } = error;
        setState({ status: 'tooManyRows', request: task.request, rowCount });
      } else {
        setState({ status: 'failed', task });
        throw error;
      }
    }
  });

  return {
    state,
    errorMessage,
    startExport: runAction,
    dismissExport() {
      controllerRef.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
