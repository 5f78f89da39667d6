import { setTimeout as delay } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../../server/apiError';
import { MINUTE_MS } from '../../server/durations';
import { FAILURE_MODES, type Faults } from './devMessages';

const faultChangesSchema = z
  .object({
    delayMs: z.int().min(0).max(MINUTE_MS),
    failure: z.enum(FAILURE_MODES),
  })
  .partial();

/** Adds the switches that delay or fail every route outside /dev/. */
export function registerFaults(app: FastifyInstance): void {
  const faults: Faults = { delayMs: 0, failure: 'none' };
  app.get('/dev/faults', async () => faults);
  app.put('/dev/faults', async (request) =>
    Object.assign(faults, faultChangesSchema.parse(request.body))
  );

  app.addHook('onRequest', async (request) => {
    if (request.url.startsWith('/dev/')) {
      return;
    }
    if (faults.delayMs > 0) {
      await delay(faults.delayMs);
    }
    if (faults.failure === 'serverError') {
      throw new ApiError('server_error', 'Injected failure=serverError.');
    }
    // Sign-in carries no token, so it still works, as it does after a real session expires.
    if (faults.failure === 'unauthorized' && request.headers.authorization) {
      throw new ApiError('unauthorized', 'Injected failure=unauthorized.');
    }
  });
}
