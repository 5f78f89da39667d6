import type { FastifyInstance, FastifyRequest } from 'fastify';
import { MAX_PUSH_BYTES } from '../../protocol/messages';
import { pullQuerySchema, pushEnvelopeSchema } from '../../protocol/schemas';
import { requireSession } from '../auth/sessions';
import type { Session } from '../store';
import { pullRecords } from '../sync/pullRecords';
import { pushRecords } from '../sync/pushRecords';
import type { RouteContext } from './routeContext';

function getSession(request: FastifyRequest): Session {
  return request.getDecorator<Session>('session');
}

async function registerBodilessRoutes(
  app: FastifyInstance,
  { store, getTime }: RouteContext
): Promise<void> {
  // HTTP clients label an empty body with various content types, which the default parsers refuse.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);

  app.post('/auth/logout', async (request, reply) => {
    await store.deleteSession(getSession(request).tokenHash);
    return reply.code(204).send();
  });

  app.delete('/account/data', async (request, reply) => {
    const { userId } = getSession(request).account;
    await store.wipeAccount(userId, getTime());
    request.log.info({ userId }, 'Account wiped');
    return reply.code(204).send();
  });
}

/** The routes that need a session. It is checked before the body is read. */
export async function registerSessionRoutes(
  app: FastifyInstance,
  context: RouteContext
): Promise<void> {
  const { store, getTime, pullPageSize } = context;
  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request) => {
    request.setDecorator(
      'session',
      await requireSession(store, request.headers.authorization, getTime())
    );
  });

  app.post('/sync/push', { bodyLimit: MAX_PUSH_BYTES }, async (request) =>
    pushRecords(
      store,
      getSession(request).account,
      pushEnvelopeSchema.parse(request.body),
      getTime()
    )
  );

  app.get('/sync/pull', async (request, reply) => {
    const json = await pullRecords(
      store,
      getSession(request),
      pullQuerySchema.parse(request.query),
      pullPageSize,
      getTime()
    );
    reply
      .type('application/json; charset=utf-8')
      .header('cache-control', 'no-store');
    return json;
  });

  await app.register(registerBodilessRoutes, context);
}
