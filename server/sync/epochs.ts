import { ApiError } from '../apiError';
import type { Account, RecordStore } from '../store';

export function createStaleEpochError(
  account: Account,
  clientEpoch: number
): ApiError {
  const cause = clientEpoch < account.wipeEpoch ? 'wipe' : 'restore';
  return new ApiError(
    'stale_epoch',
    `epoch=${clientEpoch} ended with a ${cause}.`,
    {
      fields: { epoch: account.epoch, cause },
    }
  );
}

export function assertCurrentEpoch(
  account: Account,
  clientEpoch: number | undefined
): void {
  if (clientEpoch !== undefined && clientEpoch !== account.epoch) {
    throw createStaleEpochError(account, clientEpoch);
  }
}

/**
 * `cursor` is a `nextSince` issued in the current epoch. One beyond `lastStamp` proves that the
 * database lost acknowledged writes, so a new epoch begins and every phone uploads again.
 */
export async function assertNoLostWrites(
  store: RecordStore,
  account: Account,
  cursor: number,
  now: number
): Promise<void> {
  if (cursor > account.lastStamp) {
    await store.advanceEpoch(account, now);
    throw createStaleEpochError(
      await store.getAccount(account.userId),
      account.epoch
    );
  }
}
