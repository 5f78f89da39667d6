import type { FastifyInstance } from 'fastify';
import { SESSION_IDLE_TIMEOUT_MS } from './auth/sessions';
import { HOUR_MS } from './durations';
import type { ServerStore } from './store';
import { purgeDeletions } from './sync/purgeDeletions';

const PURGE_INTERVAL_MS = HOUR_MS;

/** Removes old deletions and expired sign-in state. Several processes may run it at once. */
export async function runPurge(store: ServerStore, now: number): Promise<void> {
  await purgeDeletions(store, now);
  await store.deleteExpired(now, now - SESSION_IDLE_TIMEOUT_MS);
}

/** Purges when `app` starts listening and hourly until it closes. */
export function schedulePurge(
  app: FastifyInstance,
  store: ServerStore,
  getTime: () => number
): void {
  let timer: NodeJS.Timeout | undefined;
  let lastRun = Promise.resolve();
  const enqueueRun = () => {
    lastRun = lastRun
      .then(() => runPurge(store, getTime()))
      .catch((error) => app.log.error({ err: error }, 'Purge failed'));
  };
  app.addHook('onListen', async () => {
    enqueueRun();
    timer = setInterval(enqueueRun, PURGE_INTERVAL_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await lastRun;
  });
}
