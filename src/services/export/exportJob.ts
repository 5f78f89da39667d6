import { yieldToEventLoop } from '../../utils/async';

/** A live payment waits at most this long, plus one step, for the JavaScript thread. */
const TIME_SLICE_MS = 8;

export interface ExportOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
  /** Makes the export reject with `ExportCancelledError`. */
  signal?: { readonly aborted: boolean };
}

export class ExportCancelledError extends Error {
  constructor() {
    super('The export was cancelled through its signal');
  }
}

/** Paces a long export. */
export interface ExportJob {
  /** Call between steps. Once the time slice is used up, reports `fraction` and yields. */
  advanceTo(fraction: number): Promise<void>;
  /** Returns a job whose fractions 0 to 1 map to `start` to `end` of this one. */
  createStage(start: number, end: number): ExportJob;
}

function wrapJob(advanceTo: ExportJob['advanceTo']): ExportJob {
  return {
    advanceTo,
    createStage: (start, end) =>
      wrapJob((fraction) => advanceTo(start + fraction * (end - start))),
  };
}

export function createExportJob({
  onProgress,
  signal,
}: ExportOptions): ExportJob {
  let sliceStart = Date.now();
  return wrapJob(async (fraction) => {
    if (Math.abs(Date.now() - sliceStart) >= TIME_SLICE_MS) {
      onProgress?.(fraction);
      await yieldToEventLoop();
      sliceStart = Date.now();
    }
    if (signal?.aborted) {
      throw new ExportCancelledError();
    }
  });
}
