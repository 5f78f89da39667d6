import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { ERROR_STATUS_CODES, type ErrorReply } from '../../protocol/messages';
import { describeValidationError } from '../../protocol/schemas';
import { ApiError } from '../apiError';

function toApiError(error: Error, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ZodError) {
    return new ApiError('invalid_request', describeValidationError(error));
  }
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === ERROR_STATUS_CODES.too_large) {
    return new ApiError(
      'too_large',
      `The body exceeds the limit of ${request.routeOptions.bodyLimit} bytes.`
    );
  }
  return statusCode < 500
    ? new ApiError('invalid_request', error.message)
    : new ApiError('server_error', 'The request failed. It is safe to retry.');
}

export function registerErrorReplies(app: FastifyInstance): void {
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No such route.');
  });
  app.setErrorHandler<Error>((error, request, reply) => {
    const { code, message, extras } = toApiError(error, request);
    if (code === 'server_error') {
      request.log.error({ err: error }, 'Request failed');
    }
    if (code === 'too_large') {
      // Closing mid-upload would reset the connection before the client reads the refusal.
      reply.removeHeader('connection');
      request.raw.unpipe().resume();
    }
    const body: ErrorReply = { error: code, message, ...extras.fields };
    reply
      .code(ERROR_STATUS_CODES[code])
      .headers(extras.headers ?? {})
      .send(body);
  });
}
