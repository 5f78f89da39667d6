import type { Store } from '../store/store';
import { createTimeSlicer } from '../store/timeSlicer';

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
  /** Call between steps. Once the time slice is used up, reports progress and yields. */
  yieldIfDue(): Promise<void>;
  /** Records `fraction` as the progress, then calls `yieldIfDue`. */
  advanceTo(fraction: number): Promise<void>;
  /** Returns a job whose fractions 0 to 1 map to `start` to `end` of this one. */
  createStage(start: number, end: number): ExportJob;
}

export function createExportJob(
  store: Store,
  { onProgress, signal }: ExportOptions
): ExportJob {
  const slicer = createTimeSlicer(store);
  let progress = 0;

  async function yieldIfDue(): Promise<void> {
    if (slicer.isSliceOver()) {
      onProgress?.(progress);
      await slicer.startNextSlice();
    }
    if (signal?.aborted) {
      throw new ExportCancelledError();
    }
  }

  function createStage(start: number, end: number): ExportJob {
    // Rows recorded during the export can push a fraction past 1.
    const scaleFraction = (fraction: number) =>
      start + Math.min(fraction, 1) * (end - start);
    return {
      yieldIfDue,
      advanceTo(fraction) {
        progress = Math.max(progress, scaleFraction(fraction));
        return yieldIfDue();
      },
      createStage: (from, to) =>
        createStage(scaleFraction(from), scaleFraction(to)),
    };
  }

  return createStage(0, 1);
}
