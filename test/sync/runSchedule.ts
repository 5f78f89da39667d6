import assert from 'node:assert/strict';
import { createSeededRandom } from '../../dev/sampleShop/seededRandom';
import { countUnsyncedRecords } from '../../src/services/sync/syncStates';
import { MINUTE_MS } from '../../src/utils/durations';
import {
  createSyncPhone,
  startSyncServer,
  type SyncPhone,
} from '../support/syncPhones';
import { assertBooks } from './expectedBooks';
import {
  listLiveParties,
  syncWithConsent,
  WEIGHTED_STEPS,
  type Simulation,
} from './simulationSteps';

const PHONE_COUNT = 3;
const STEP_COUNT = 40;
// A purge or a tombstone found in one round can cause one more push in the next.
const SETTLING_ROUNDS = 4;

async function assertEqualBooks([firstPhone, ...otherPhones]: SyncPhone[]) {
  for (const phone of otherPhones) {
    assert.deepEqual(await phone.listRows(), await firstPhone.listRows());
    assert.deepEqual(
      await listLiveParties(phone),
      await listLiveParties(firstPhone)
    );
  }
}

/** Runs the random schedule of `seed` on three phones, and throws when their books end wrong. */
export async function runSchedule(seed: number) {
  const random = createSeededRandom(seed);
  const server = await startSyncServer(12);
  const simulation: Simulation = {
    random,
    server,
    phones: [],
    books: new Map(),
    uploadedIds: new Set(),
  };
  const { phones } = simulation;
  // Record ids come from Math.random and break ties, so they must be seeded too.
  const originalRandom = Math.random;
  Math.random = random.nextFraction;
  try {
    while (phones.length < PHONE_COUNT) {
      const phone = await createSyncPhone(server);
      phones.push(phone);
      await phone.signIn();
    }
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      server.advanceTime(1 + random.nextInteger(5 * MINUTE_MS));
      await random.pickItem(WEIGHTED_STEPS)(
        simulation,
        random.pickItem(phones)
      );
    }
    for (const phone of Array(SETTLING_ROUNDS).fill(phones).flat()) {
      server.advanceTime(MINUTE_MS);
      await syncWithConsent(phone);
    }

    for (const phone of phones) {
      assert.deepEqual(phone.listErrors(), []);
      assert.equal(await countUnsyncedRecords(phone.store), 0);
    }
    await assertEqualBooks(phones);
    return assertBooks(simulation.books, await phones[0].listRows());
  } finally {
    Math.random = originalRandom;
    await Promise.all([
      server.close(),
      ...phones.map((phone) => phone.store.close()),
    ]);
  }
}
