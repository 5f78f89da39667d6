import fc from 'fast-check';
import { openNodeDatabase } from '../../dev/node/nodePhone';
import { deriveRow } from '../../src/services/grouping/deriveRow';
import { groupSightings } from '../../src/services/grouping/groupSightings';
import { compareByTime } from '../../src/services/grouping/sighting';
import { createTransaction } from '../../src/services/store/recordChanges';
import { saveTransactions } from '../../src/services/store/saveTransactions';
import { openStore } from '../../src/services/store/store';
import { removePurgedTransactions } from '../../src/services/sync/tombstones';
import { MINUTE_MS } from '../../src/utils/durations';
import { listAllRows } from '../support/storeContents';

const sightingsArbitrary = fc
  .array(
    fc.record({
      source: fc.constantFrom('notification', 'sms'),
      partyName: fc.constantFrom('', 'Ravi', 'Meena'),
      occurredAt: fc.nat(20).map((minute) => minute * MINUTE_MS),
    }),
    { minLength: 6, maxLength: 10 }
  )
  .map((specifications) =>
    specifications.map((fields, index) =>
      createTransaction(
        {
          ...fields,
          id: `sighting${index}`,
          amountPaise: 1000,
          direction: 'received',
          upiApp: 'gpay',
          deviceId: 'counter',
          syncState: 'synced',
        },
        0
      )
    )
  );

test('after a purge, the rows equal those of a phone that never had the sighting', () =>
  fc.assert(
    fc.asyncProperty(sightingsArbitrary, async ([purged, ...others]) => {
      const store = await openStore(() => openNodeDatabase(':memory:'));
      await store.write(async (database) => {
        await saveTransactions(database, [purged, ...others]);
        await removePurgedTransactions(database, [purged.id], 0);
      });
      const rows = await listAllRows(store);
      await store.close();

      expect(rows).toEqual(
        groupSightings(others).map(deriveRow).sort(compareByTime)
      );
    }),
    { seed: 20270108, numRuns: Number(process.env.PROPERTY_RUNS ?? 700) }
  ));
