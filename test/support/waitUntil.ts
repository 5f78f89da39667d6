import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 20;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  condition: string
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timed out after ${TIMEOUT_MS} ms waiting until ${condition}`
  );
}
