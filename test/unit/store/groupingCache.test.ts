import fc from 'fast-check';
import { openNodeDatabase } from '../../../dev/node/nodePhone';
import {
  deriveRow,
  isGroupDeleted,
} from '../../../src/services/grouping/deriveRow';
import { groupSightings } from '../../../src/services/grouping/groupSightings';
import { compareByTime } from '../../../src/services/grouping/sighting';
import { createTransaction } from '../../../src/services/store/recordChanges';
import { saveTransactions } from '../../../src/services/store/saveTransactions';
import { openStore } from '../../../src/services/store/store';
import { splitIntoChunks } from '../../../src/utils/collections';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/durations';
import { listAllRows } from '../../support/storeContents';

const START_TIME = Date.UTC(2027, 0, 4);
const MAX_SIGHTINGS = 16;
// One value on each side of every window in the match rules.
const durationArbitrary = fc.constantFrom(
  0,
  4000,
  30_000,
  5 * MINUTE_MS,
  11 * MINUTE_MS,
  5 * HOUR_MS,
  11 * HOUR_MS,
  14 * HOUR_MS,
  3 * DAY_MS,
  6 * DAY_MS
);
const optionalDuration = fc.option(durationArbitrary, { freq: 2 });
const neighborOffsets = fc.uniqueArray(fc.constantFrom(-3, -2, -1, 1, 2, 3), {
  maxLength: 2,
});

const sightingArbitrary = fc.record({
  // Mostly short, so that sightings compete for partners.
  gapMs: fc.oneof(durationArbitrary, fc.constantFrom(30_000, 3 * MINUTE_MS)),
  source: fc.constantFrom('notification', 'sms'),
  amountPaise: fc.constantFrom(1000, 1000, 1000, 2000),
  partyName: fc.constantFrom('', 'Ravi Kumar', 'RAVI K', 'Meena'),
  deviceId: fc.constantFrom('counter', 'personal'),
  reference: fc.integer({ min: 1, max: 8 }),
  key: fc.option(fc.integer({ min: 1, max: 3 })),
  delayMs: optionalDuration,
  clockOffsetMs: fc.option(
    fc
      .tuple(durationArbitrary, fc.constantFrom(-1, 1))
      .map(([duration, sign]) => duration * sign),
    { freq: 2 }
  ),
  saveOrder: fc.nat(),
  action: fc.option(
    fc.record({
      members: neighborOffsets,
      separated: neighborOffsets,
      isDeleted: fc.boolean(),
      saveOrder: fc.nat(),
    }),
    { freq: 2 }
  ),
});

/** Returns each sighting and its edited version, in a random order that keeps an edit after its original. */
function buildWrites(specifications) {
  let occurredAt = START_TIME;
  const sightings = specifications.map(
    (
      {
        gapMs,
        source,
        amountPaise,
        partyName,
        deviceId,
        reference,
        key,
        delayMs,
        clockOffsetMs,
      },
      index
    ) => {
      occurredAt += gapMs;
      const earlierTime = delayMs === null ? null : occurredAt - delayMs;
      const serverTime =
        clockOffsetMs === null ? null : occurredAt + clockOffsetMs;
      const sourceFields =
        source === 'sms'
          ? {
              upiApp: 'bank',
              upiRef: `ref${reference}`,
              sentAt: earlierTime ?? serverTime,
            }
          : {
              upiApp: 'phonepe',
              upiRef: reference <= 2 ? `ref${reference}` : null,
              notificationKey: key && `key${key}`,
              notificationWhen: key,
              offlineSince: earlierTime,
              sentAt: serverTime,
            };
      return createTransaction(
        {
          id: `sighting${index}`,
          direction: 'received',
          source,
          amountPaise,
          partyName,
          deviceId,
          occurredAt,
          ...sourceFields,
        },
        START_TIME
      );
    }
  );
  const writes = specifications.flatMap(({ saveOrder, action }, index) => {
    const record = sightings[index];
    if (!action) {
      return { record, saveOrder };
    }
    const listIds = (offsets) =>
      offsets
        .flatMap((offset) => sightings[index + offset] ?? [])
        .filter(
          (other) =>
            Math.abs(other.occurredAt - record.occurredAt) <= 7 * DAY_MS
        )
        .map((other) => other.id);
    const updatedAt = START_TIME + 1 + action.saveOrder;
    const edited = {
      ...record,
      updatedAt,
      deletedAt: action.isDeleted ? updatedAt : null,
      memberIds: listIds(action.members),
      separatedIds: listIds(action.separated),
    };
    return [
      { record, saveOrder },
      { record: edited, saveOrder: saveOrder + 1 + action.saveOrder },
    ];
  });
  return writes
    .sort((left, right) => left.saveOrder - right.saveOrder)
    .map((write) => write.record);
}

function keepLatestVersions(records) {
  return [...new Map(records.map((record) => [record.id, record])).values()];
}

function assertForRandomWrites(assertOutcome) {
  const property = fc.asyncProperty(
    fc.array(sightingArbitrary, {
      minLength: 1,
      maxLength: MAX_SIGHTINGS,
      size: 'max',
    }),
    fc.integer({ min: 1, max: 4 }),
    async (specifications, batchSize) => {
      const writes = buildWrites(specifications);
      const store = await openStore(() => openNodeDatabase(':memory:'));
      let reportedRowCount = 0;
      for (const batch of splitIntoChunks(writes, batchSize)) {
        const result = await store.write((database) =>
          saveTransactions(database, keepLatestVersions(batch))
        );
        reportedRowCount += result.rowCountChange;
      }
      const rows = await listAllRows(store);
      await store.close();
      assertOutcome({
        records: keepLatestVersions(writes),
        rows,
        reportedRowCount,
      });
    }
  );
  return fc.assert(property, {
    seed: 20270108,
    numRuns: Number(process.env.PROPERTY_RUNS ?? 300),
  });
}

test('rows cached in any write order equal the grouping of the whole store', () =>
  assertForRandomWrites(({ records, rows }) => {
    const expectedRows = groupSightings(records)
      .filter((members) => !isGroupDeleted(members))
      .map(deriveRow);
    expect(rows).toEqual(expectedRows.sort(compareByTime));
  }));

test('the reported row count changes add up to the number of rows', () =>
  assertForRandomWrites(({ rows, reportedRowCount }) => {
    expect(reportedRowCount).toBe(rows.length);
  }));
