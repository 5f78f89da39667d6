import type { Services } from './createServices';
import { refreshCachedGroups } from './detection/refreshCachedGroups';
import { refreshReviewItems } from './review/refreshReviewItems';
import type { Runtime } from './runtime';

type Step = (services: Services) => Promise<unknown>;

/** Runs every step, whichever fail, and never rejects: a rejected headless task never ends. */
async function runSteps(
  runtime: Runtime,
  taskName: string,
  steps: readonly Step[]
): Promise<void> {
  const logError = (error: unknown) => runtime.device.logError(taskName, error);
  const services = await runtime.getServices().catch((error) => {
    logError(error);
    return runtime.warnOfStartFailure(error).catch(logError);
  });
  if (services) {
    for (const step of steps) {
      await step(services).catch(logError);
    }
  }
}

/**
 * Runs after the native side queues an event or the listener connects. Timers stop
 * when a headless task ends, so everything that needs one is awaited here.
 */
export function runBackgroundTask(runtime: Runtime): Promise<void> {
  return runSteps(runtime, 'backgroundTask', [
    ({ detector }) => detector.processQueue(),
    ({ announcer }) => announcer.waitUntilIdle(),
    ({ smsImporter }) => smsImporter.importAfterGap(),
    ({ voices }) => voices.refreshVoices(),
    ({ syncScheduler }) => syncScheduler.waitForScheduledSync(),
  ]);
}

/** Runs when the app opens or returns to the foreground. */
export function runForegroundTask(runtime: Runtime): Promise<void> {
  return runSteps(runtime, 'foregroundTask', [
    ({ detector }) => detector.processQueue(),
    (services) => refreshReviewItems(services, services.parseEvent),
    ({ smsImporter }) => smsImporter.importAfterGap(),
    ({ voices }) => voices.refreshVoices(),
    ({ store }) => refreshCachedGroups(store),
  ]);
}
