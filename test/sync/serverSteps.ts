import { createApiClient } from '../../src/services/sync/apiClient';
import { DAY_MS, HOUR_MS } from '../../src/utils/durations';
import { pullAllPages } from '../server/support/pullAllPages';
import { listAllTransactions } from '../support/storeContents';
import type { SyncPhone } from '../support/syncPhones';
import { allowReappearance } from './expectedBooks';
import type { Step } from './simulationSteps';

async function listServerTransactions({ accounts, device }: SyncPhone) {
  const pages = await accounts.runWithToken((token) =>
    pullAllPages({
      pullPage: createApiClient(device).openSession(token).pullChanges,
    })
  );
  return pages.flatMap((page) => page.transactions);
}

/** Every phone is absent for a month, during which the server purges. */
export const purgeAfterAbsence: Step = async ({
  server,
  phones,
  books,
  uploadedIds,
}) => {
  const uploaded = await listServerTransactions(phones[0]);
  uploaded.forEach(({ id }) => uploadedIds.add(id));
  const references = new Set(uploaded.flatMap(({ upiRef }) => upiRef ?? []));
  for (const phone of phones) {
    const unsent = (await listAllTransactions(phone.store)).filter(
      ({ id, upiRef }) => !uploadedIds.has(id) && !references.has(upiRef)
    );
    unsent.forEach((record) => allowReappearance(books, record.amountPaise));
  }
  server.advanceTime(32 * DAY_MS);
  await server.purgeDeletions();
  for (const phone of phones) {
    await phone.signIn();
  }
};

export const wipeCloudCopy: Step = async (
  { server, phones, books, uploadedIds },
  phone
) => {
  for (const other of phones) {
    (await other.listRows()).forEach((row) =>
      allowReappearance(books, row.amountPaise)
    );
  }
  await phone.accounts.wipeCloudCopy();
  uploadedIds.clear();
  server.advanceTime(HOUR_MS);
};
