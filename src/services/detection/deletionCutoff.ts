import type { CoreServices } from '../coreServices';

/** Returns the time before which events are not recorded automatically: the last "Delete all data", or 0. */
export function getDeletionCutoff({ settings, device }: CoreServices): number {
  const { dataDeletedAt } = settings.getState();
  // A future value comes from a clock that has since been corrected, and must not hide new payments.
  return dataDeletedAt !== null && dataDeletedAt <= device.clock.getTime()
    ? dataDeletedAt
    : 0;
}
