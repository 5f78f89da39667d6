export type StoreOpenFailure =
  'unreadable' | 'migrationFailed' | 'newerVersion';

export class StoreOpenError extends Error {
  readonly failure: StoreOpenFailure;

  constructor(failure: StoreOpenFailure, cause: unknown) {
    super(`Cannot open the store (failure=${failure}): ${String(cause)}`);
    this.failure = failure;
  }
}

/** Recognises SQLITE_FULL and ENOSPC, also when drizzle wraps them as `cause`. */
export function isDiskFullError(error: unknown): boolean {
  if (/disk is full|SQLITE_FULL|ENOSPC|no space left/i.test(String(error))) {
    return true;
  }
  return (
    error instanceof Error && 'cause' in error && isDiskFullError(error.cause)
  );
}
