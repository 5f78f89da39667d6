import type { CoreServices } from '../../src/services/coreServices';
import { createSighting } from '../../src/services/detection/createSighting';
import { saveParties } from '../../src/services/store/partyTable';
import { createTransaction } from '../../src/services/store/recordChanges';
import { saveTransactions } from '../../src/services/store/saveTransactions';
import type { Party, Transaction, UpiApp } from '../../src/types/records';
import { DAY_MS, SECOND_MS } from '../../src/utils/durations';
import { createId } from '../../src/utils/ids';
import {
  pickAmountPaise,
  pickPersonName,
  pickUpiReference,
  SAMPLE_NOTES,
} from './sampleValues';
import { createSeededRandom, type SeededRandom } from './seededRandom';

export interface ShopOptions {
  seed: number;
  rowCount: number;
  partyCount: number;
  rowsPerDay?: number;
}

export interface GeneratedShop {
  parties: Party[];
  /** Oldest first. A payment has one or two sightings, so there are more records than rows. */
  transactionBatches: Iterable<Transaction[]>;
}

const ROWS_PER_BATCH = 1000;
const NOTIFYING_APPS: UpiApp[] = [
  'phonepe',
  'phonepe',
  'phonepe',
  'phonepe',
  'gpay',
  'gpay',
  'gpay',
  'paytm',
  'bhim',
  'amazonpay',
];

function generateParties(
  random: SeededRandom,
  partyCount: number,
  createdAt: number
): Party[] {
  const names = new Set<string>();
  while (names.size < partyCount) {
    names.add(pickPersonName(random));
  }
  return [...names].map((name) => ({
    id: createId(createdAt, random.nextUuid()),
    name,
    phone: null,
    rememberedNames: [],
    openingBalancePaise:
      random.nextFraction() < 0.3 ? pickAmountPaise(random) : 0,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    syncState: 'local',
  }));
}

/** Returns the records of one row: 12% manual entries, the rest UPI, of which 40% also have an SMS. */
function generateRowRecords(
  random: SeededRandom,
  parties: Party[],
  occurredAt: number,
  deviceId: string
): Transaction[] {
  const amountPaise = pickAmountPaise(random);
  const kind = random.nextFraction();
  // Cubing skews the choice, so that a few regulars have thousands of entries.
  const party =
    kind < 0.14 && kind >= 0.03
      ? parties[Math.floor(random.nextFraction() ** 3 * parties.length)]
      : undefined;
  const partyId = party?.id ?? null;
  if (kind < 0.12) {
    const direction = party && kind >= 0.05 ? 'given' : 'received';
    const note = direction === 'given' ? random.pickItem(SAMPLE_NOTES) : null;
    const fields = {
      id: createId(occurredAt, random.nextUuid()),
      amountPaise,
      partyName: party?.name ?? '',
      partyId,
      note,
      occurredAt,
      deviceId,
    };
    return [
      createTransaction(
        { ...fields, direction, upiApp: 'none', source: 'manual' },
        occurredAt
      ),
    ];
  }

  const payment = {
    amountPaise,
    partyName: party?.name ?? pickPersonName(random),
    appTransactionId: null,
  };
  const notification = {
    packageName: '',
    title: '',
    text: '',
    postedAt: occurredAt,
    when: occurredAt,
    key: `0|com.phonepe.app|${random.nextInteger(1e9)}|null|10311`,
  };
  const sightings = [
    createSighting(
      notification,
      { ...payment, upiApp: random.pickItem(NOTIFYING_APPS), upiRef: null },
      deviceId,
      occurredAt
    ),
  ];
  if (random.nextFraction() < 0.4) {
    const sms = {
      sender: '',
      body: '',
      receivedAt: occurredAt + (2 + random.nextInteger(20)) * SECOND_MS,
    };
    sightings.push(
      createSighting(
        sms,
        {
          ...payment,
          partyName: payment.partyName.toUpperCase(),
          upiApp: 'bank',
          upiRef: pickUpiReference(random),
        },
        deviceId,
        sms.receivedAt
      )
    );
  }
  return sightings.map((sighting) => ({
    ...sighting,
    id: createId(sighting.createdAt, random.nextUuid()),
    partyId,
    isAutoLinked: partyId !== null,
  }));
}

/** Generates a shop whose last row is shortly before `endTime`. Equal arguments give equal records. */
export function generateShop(
  { seed, rowCount, partyCount, rowsPerDay = 200 }: ShopOptions,
  endTime: number,
  deviceId: string
): GeneratedShop {
  const random = createSeededRandom(seed);
  const intervalMs = Math.floor(DAY_MS / rowsPerDay);
  const startTime = endTime - rowCount * intervalMs;
  const parties = generateParties(random, partyCount, startTime);

  function* generateBatches(): Generator<Transaction[]> {
    for (
      let firstIndex = 0;
      firstIndex < rowCount;
      firstIndex += ROWS_PER_BATCH
    ) {
      yield Array.from(
        { length: Math.min(ROWS_PER_BATCH, rowCount - firstIndex) },
        (_value, offset) => {
          const occurredAt =
            startTime +
            (firstIndex + offset) * intervalMs +
            random.nextInteger(intervalMs * 0.8);
          return generateRowRecords(random, parties, occurredAt, deviceId);
        }
      ).flat();
    }
  }

  return { parties, transactionBatches: generateBatches() };
}

/** Writes a generated shop, ending now, through the app's own write path. */
export async function loadShop(
  { store, device, deviceId }: CoreServices,
  options: ShopOptions
): Promise<void> {
  const { parties, transactionBatches } = generateShop(
    options,
    device.clock.getTime(),
    deviceId
  );
  await store.write((database) => saveParties(database, parties));
  for (const batch of transactionBatches) {
    await store.write((database) => saveTransactions(database, batch));
  }
}
