import type { ErrorCode, StaleEpochReply } from '../protocol/messages';

interface ApiErrorExtras {
  fields?: Pick<StaleEpochReply, 'epoch' | 'cause'>;
  headers?: Record<string, string>;
}

/** A refusal whose `message` is safe to send to the client and to log. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly extras: ApiErrorExtras = {}
  ) {
    super(message);
  }
}
