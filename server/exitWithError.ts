import { serializeError } from './logging';

export function exitWithError(summary: string, error: Error): never {
  const { message, code } = serializeError(error);
  // A connection refused on several addresses has a code and an empty message.
  console.error(`${summary}: ${message || code}`);
  process.exit(1);
}
