import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import Fastify, { type FastifyInstance, type LogLevel } from 'fastify';
import { ApiError } from './apiError';
import { DEFAULT_CODES_PER_ADDRESS_PER_HOUR } from './auth/sendLimits';
import { MINUTE_MS } from './durations';
import { registerErrorReplies } from './http/errorReplies';
import { registerLoginRoute } from './http/loginRoute';
import type { RouteContext } from './http/routeContext';
import { registerSessionRoutes } from './http/sessionRoutes';
import { RequestLogController, serializeError } from './logging';
import { schedulePurge } from './purge';
import { DEFAULT_PULL_PAGE_SIZE } from './sync/pullRecords';

const DEFAULT_BODY_LIMIT_BYTES = 4096;

export interface ServerOptions extends Pick<
  RouteContext,
  'store' | 'codeSenders' | 'getTime'
> {
  codesPerAddressPerHour?: number;
  pullPageSize?: number;
  /** Addresses or CIDR ranges whose X-Forwarded-For header is believed. None by default. */
  trustedProxies?: string[];
  /** Logging is off when omitted. */
  logLevel?: LogLevel;
}

/** A keep-alive connection that is busy when shutdown begins would otherwise hold the server open. */
function closeBusyConnectionsAtShutdown(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
    done();
  });
}

/** Builds the API without listening. The caller closes `store` after closing the server. */
export async function buildServer({
  store,
  codeSenders,
  getTime,
  codesPerAddressPerHour = DEFAULT_CODES_PER_ADDRESS_PER_HOUR,
  pullPageSize = DEFAULT_PULL_PAGE_SIZE,
  trustedProxies,
  logLevel,
}: ServerOptions): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: MINUTE_MS,
    trustProxy: trustedProxies ?? false,
    logger: logLevel
      ? { level: logLevel, serializers: { err: serializeError } }
      : false,
    logController: new RequestLogController(),
    // These keys are dropped like any unknown field, so that one record cannot fail a batch.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
  });
  await app.register(compress, {
    encodings: ['gzip'],
    requestEncodings: ['gzip', 'identity'],
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });
  registerErrorReplies(app);
  closeBusyConnectionsAtShutdown(app);

  app.get('/health', async (request) => {
    try {
      await store.checkHealth();
    } catch (error) {
      request.log.error({ err: error }, 'Health check failed');
      throw new ApiError('unavailable', 'The database is unreachable.');
    }
    return { status: 'ok' };
  });
  const context = {
    store,
    codeSenders,
    getTime,
    codesPerAddressPerHour,
    pullPageSize,
  };
  registerLoginRoute(app, context);
  await app.register(registerSessionRoutes, context);
  schedulePurge(app, store, getTime);
  return app;
}
