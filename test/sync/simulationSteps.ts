import { pickUpiReference } from '../../dev/sampleShop/sampleValues';
import type { SeededRandom } from '../../dev/sampleShop/seededRandom';
import { deleteRow, editRow } from '../../src/services/books/rowActions';
import {
  canSplitSighting,
  splitSighting,
} from '../../src/services/books/splitAndJoin';
import { partyCodec, saveParties } from '../../src/services/store/partyTable';
import {
  createTransaction,
  markEdited,
} from '../../src/services/store/recordChanges';
import { saveTransactions } from '../../src/services/store/saveTransactions';
import { findGroupMembers } from '../../src/services/store/transactionTable';
import { ApiError } from '../../src/services/sync/apiClient';
import { DAY_MS, SECOND_MS } from '../../src/utils/durations';
import type { SyncPhone, SyncServer } from '../support/syncPhones';
import {
  expectDeletion,
  expectEdit,
  expectPayment,
  type ExpectedBooks,
} from './expectedBooks';
import { purgeAfterAbsence, wipeCloudCopy } from './serverSteps';

export interface Simulation {
  random: SeededRandom;
  server: SyncServer;
  phones: SyncPhone[];
  books: ExpectedBooks;
  /** Sightings that the server held at any purge since the last wipe. */
  uploadedIds: Set<string>;
}

export type Step = (simulation: Simulation, phone: SyncPhone) => Promise<void>;

// Shared by many payments, so their grouping is ambiguous and only convergence is checked.
const STALL_AMOUNT_PAISE = 1000;

const takeUniqueAmount = ({ books }: Simulation) => {
  const amountPaise = 10_000 + books.size;
  expectPayment(books, amountPaise);
  return amountPaise;
};

async function pickRow({ random }: Simulation, phone: SyncPhone) {
  const rows = await phone.listRows();
  return rows[random.nextInteger(rows.length)];
}

export const listLiveParties = (phone: SyncPhone) =>
  phone.store.read(({ connection }) =>
    partyCodec.selectRecords(connection, 'deletedAt IS NULL ORDER BY id', [])
  );

const receivePayment: Step = async (simulation, phone) => {
  const { random, phones, server } = simulation;
  const amountPaise = takeUniqueAmount(simulation);
  const upiRef = pickUpiReference(random);
  const notifiedPhones = phones.filter(
    (other) => other === phone || random.nextFraction() < 0.4
  );
  const smsPhones = phones.filter(() => random.nextFraction() < 0.4);
  const sightingPhones = [...new Set([...notifiedPhones, ...smsPhones])];
  const haveOneClock = sightingPhones.every(
    (other) => other.conditions.clockOffsetMs === phone.conditions.clockOffsetMs
  );
  // Sightings whose clocks are a day apart need a reference, or a sync before those clocks change.
  const isSyncedAtOnce = !haveOneClock && random.nextFraction() < 0.5;
  for (const notified of notifiedPhones) {
    await notified.recordPayment({
      amountPaise,
      upiRef: haveOneClock || isSyncedAtOnce ? null : upiRef,
    });
    server.advanceTime(random.nextInteger(20 * SECOND_MS));
  }
  for (const smsPhone of smsPhones) {
    await smsPhone.recordPayment({ amountPaise, upiRef, upiApp: 'bank' });
  }
  for (const sightingPhone of isSyncedAtOnce ? sightingPhones : []) {
    await syncWithConsent(sightingPhone);
  }
};

const receiveStallPayments: Step = async (
  { random, phones, server },
  phone
) => {
  for (let count = 1 + random.nextInteger(4); count > 0; count--) {
    server.advanceTime(random.nextInteger(150 * SECOND_MS));
    const isSms = random.nextFraction() < 0.5;
    await (isSms ? random.pickItem(phones) : phone).recordPayment({
      amountPaise: STALL_AMOUNT_PAISE,
      partyName: random.pickItem(['Asha', isSms ? '' : 'Babu']),
      ...(isSms && { upiApp: 'bank', upiRef: pickUpiReference(random) }),
    });
  }
};

const addCashEntry: Step = async (simulation, { store, device, deviceId }) => {
  const now = device.clock.getTime();
  const fields = {
    amountPaise: takeUniqueAmount(simulation),
    partyName: '',
    occurredAt: now,
    deviceId,
  };
  await store.write((database) =>
    saveTransactions(database, [
      createTransaction(
        { ...fields, direction: 'received', upiApp: 'none', source: 'manual' },
        now
      ),
    ])
  );
};

const editNote: Step = async (simulation, phone) => {
  const row = await pickRow(simulation, phone);
  if (row) {
    const tag = `[${simulation.random.nextInteger(1e9)}]`;
    expectEdit(simulation.books, row, tag);
    await editRow(phone, row.id, { note: `${row.note ?? ''}${tag}` });
  }
};

const deletePayment: Step = async (simulation, phone) => {
  const row = await pickRow(simulation, phone);
  if (row) {
    expectDeletion(simulation.books, row);
    await deleteRow(phone, row.id);
  }
};

const splitStallPayment: Step = async (_simulation, phone) => {
  const row = (await phone.listRows()).find(
    ({ pairing, amountPaise }) =>
      amountPaise === STALL_AMOUNT_PAISE && pairing === 'probable'
  );
  if (row) {
    const members = await phone.store.read((database) =>
      findGroupMembers(database, row.id)
    );
    const shown = members.find((member) => member.id === row.id);
    await splitSighting(
      phone,
      members.findLast((member) => canSplitSighting(shown, member)).id
    );
  }
};

const changeParty: Step = async ({ random }, phone) => {
  const now = phone.device.clock.getTime();
  const name = `Party ${random.nextInteger(1000)}`;
  const existing = (await listLiveParties(phone))[random.nextInteger(2)];
  const party = existing
    ? markEdited(
        { ...existing, name, deletedAt: random.pickItem([null, now]) },
        now
      )
    : {
        id: random.nextUuid(),
        name,
        phone: null,
        rememberedNames: [],
        openingBalancePaise: 0,
        createdAt: now,
        updatedAt: now,
        deletedAt: null,
        syncState: 'local' as const,
      };
  await phone.store.write((database) => saveParties(database, [party]));
};

export async function syncWithConsent({ sync }: SyncPhone) {
  await sync.syncNow();
  if (sync.status.getState().question) {
    await sync.approveUpload();
  }
}

/** Loses some requests and replies, and edits or deletes while others are in flight. */
const syncOverBadNetwork: Step = async (simulation, phone) => {
  const { conditions } = phone;
  const { interceptRequest } = conditions;
  conditions.interceptRequest = async (kind, sendRequest) => {
    const fault = simulation.random.pickItem([
      'lostRequest',
      'lostReply',
      'lostReply',
      'edit',
      'delete',
      'none',
      'none',
      'none',
      'none',
      'none',
    ]);
    const reply = fault === 'lostRequest' ? null : await sendRequest();
    if (fault === 'lostRequest' || fault === 'lostReply') {
      throw new ApiError(kind);
    }
    await { edit: editNote, delete: deletePayment }[fault]?.(simulation, phone);
    return reply;
  };
  await syncWithConsent(phone);
  conditions.interceptRequest = interceptRequest;
};

const changeClock: Step = async ({ random }, phone) => {
  phone.conditions.clockOffsetMs = random.pickItem([-DAY_MS, 0, DAY_MS]);
};

const STEP_WEIGHTS: [Step, number][] = [
  [receivePayment, 8],
  [receiveStallPayments, 4],
  [addCashEntry, 2],
  [editNote, 5],
  [deletePayment, 5],
  [splitStallPayment, 2],
  [changeParty, 3],
  [(_simulation, phone) => syncWithConsent(phone), 10],
  [syncOverBadNetwork, 10],
  [changeClock, 2],
  [purgeAfterAbsence, 2],
  [wipeCloudCopy, 1],
];

/** Each step appears as often as its weight. */
export const WEIGHTED_STEPS = STEP_WEIGHTS.flatMap(([step, weight]) =>
  Array<Step>(weight).fill(step)
);
