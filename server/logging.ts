import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Drizzle's wrapper quotes a query's parameters, so only the innermost error may be logged. */
function getRootCause(error: Error): NodeJS.ErrnoException {
  return error.cause instanceof Error ? getRootCause(error.cause) : error;
}

/** Leaves out every other property: PostgreSQL's `detail`, for one, quotes row values. */
export function serializeError(error: Error) {
  const { name, message, code, stack = '' } = getRootCause(error);
  return { type: name, message, code, stack };
}

/** Logs one line a request. It names the route, not the URL, so nothing a client sent is logged. */
export class RequestLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(
    _error: unknown,
    request: FastifyRequest,
    { statusCode, elapsedTime }: FastifyReply
  ): void {
    request.log[statusCode < 400 ? 'debug' : 'info'](
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode,
        elapsedMs: Math.round(elapsedTime),
      },
      'Request completed'
    );
  }
}
