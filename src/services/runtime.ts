import type { Device } from '../types/device';
import { createStartFailureWarning } from './alerts/startFailureWarning';
import { createServices, type Services } from './createServices';

/** Shared by the screens and the background task, so that both use one detector and one store. */
export interface Runtime {
  device: Device;
  /** Builds the services once. After a failure, the next call tries again. */
  getServices(): Promise<Services>;
  /** Speaks a warning if a new payment is queued while `getServices` fails with `error`. */
  warnOfStartFailure(error: unknown): Promise<void>;
}

export function createRuntime(device: Device): Runtime {
  let pendingServices: Promise<Services> | null = null;
  return {
    device,
    warnOfStartFailure: createStartFailureWarning(device),
    getServices() {
      pendingServices ??= createServices(device).catch((error) => {
        pendingServices = null;
        throw error;
      });
      return pendingServices;
    },
  };
}
