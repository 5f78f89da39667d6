import { MAX_PUSH_RECORDS } from '../../../protocol/messages';
import type { Clock } from '../../types/device';
import { SECOND_MS } from '../../utils/durations';

// About 10 kB compressed, which a 2G link carries within the request timeout.
const MIN_BATCH_SIZE = 100;
const TARGET_DURATION_MS = 4 * SECOND_MS;

/** Sizes each request from the speed of the one before, so that a slow link progresses too. */
export interface BatchSizer {
  getSize(): number;
  measureRequest<Reply>(
    recordCount: number,
    request: Promise<Reply>
  ): Promise<Reply>;
}

export function createBatchSizer(clock: Clock): BatchSizer {
  let size = MIN_BATCH_SIZE;
  return {
    getSize: () => size,
    async measureRequest(recordCount, request) {
      const startTime = clock.getElapsedTime();
      const reply = await request;
      const durationMs = Math.max(clock.getElapsedTime() - startTime, 1);
      const fittingSize = Math.floor(
        (recordCount * TARGET_DURATION_MS) / durationMs
      );
      size = Math.min(Math.max(fittingSize, MIN_BATCH_SIZE), MAX_PUSH_RECORDS);
      return reply;
    },
  };
}
