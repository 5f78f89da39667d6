import type { TimeRange } from '../../types/records';
import type { CoreServices } from '../coreServices';
import { buildStatement, type StatementRequest } from './buildStatement';
import { createExportFileName } from './exportFileName';
import { createExportJob, type ExportOptions } from './exportJob';
import { installTextDecoder } from './textDecoderPolyfill';

const WRITE_CHUNK_BYTES = 24 * 1024;

/**
 * Writes a statement and resolves to the file's path.
 * Rejects with `TooManyRowsError` when it would have more than `MAX_PDF_ROWS` transactions.
 */
export async function exportPdf(
  core: CoreServices,
  request: StatementRequest,
  options: ExportOptions = {}
): Promise<string> {
  const { fileSystem } = core.device;
  const job = createExportJob(core.store, options);
  const statement = await buildStatement(
    core,
    request,
    job.createStage(0, 0.2)
  );

  // The libraries load on first use, one per time slice.
  const { encodeToBase64 } = await import('pdf-lib');
  await job.yieldIfDue();
  installTextDecoder();
  const { renderStatement } = await import('./pdf/renderStatement');
  const bytes = await renderStatement(
    statement,
    fileSystem,
    job.createStage(0.2, 0.95)
  );

  const path = await fileSystem.createExportFile(
    createExportFileName({
      shopName: core.settings.getState().shopName,
      partyName: request.party?.name,
      range: request.range,
      extension: 'pdf',
    })
  );
  const writing = job.createStage(0.95, 1);
  for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTES) {
    await writing.advanceTo(offset / bytes.length);
    await fileSystem.appendBase64(
      path,
      encodeToBase64(bytes.subarray(offset, offset + WRITE_CHUNK_BYTES))
    );
  }
  return path;
}

/** Writes the shop's statement for `range`, without a chart, and resolves to the file's path. */
export function exportRangePdf(
  core: CoreServices,
  range: TimeRange
): Promise<string> {
  return exportPdf(core, { range });
}
