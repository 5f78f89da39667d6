import { unstable_IdlePriority, unstable_scheduleCallback } from 'scheduler';

/**
 * Lets pending events, such as a live payment, run between the steps of a long job.
 * It uses no timer, because React Native stops timers in the background.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    unstable_scheduleCallback(unstable_IdlePriority, () => resolve());
  });
}

export async function waitWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`Operation exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs
    );
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    if (timer !== undefined) {
      clearTimeout(timer);
    }
  }
}
