import fc from 'fast-check';
import { compareVersions } from '../../../protocol/conflicts';
import type { WireTransaction } from '../../../protocol/messages';
import { fromWireTransaction } from '../../../protocol/wire';
import { buildTransaction } from '../../server/support/wireRecords';

const original = buildTransaction({ updatedAt: 1 });

function findWinner(versions: WireTransaction[]): WireTransaction {
  return versions.reduce((winner, version) =>
    compareVersions(version, winner) > 0 ? version : winner
  );
}

test('a later edit beats an earlier deletion', () => {
  expect(
    compareVersions(
      { ...original, updatedAt: 2 },
      { ...original, deletedAt: 1 }
    )
  ).toBeGreaterThan(0);
});

test('a deletion wins a tie', () => {
  expect(
    compareVersions({ ...original, deletedAt: 1 }, original)
  ).toBeGreaterThan(0);
});

test('omitted and explicit defaults are identical', () => {
  expect(compareVersions(original, fromWireTransaction(original))).toBe(0);
});

test('the winner does not depend on the order of arrival', () => {
  const version = fc
    .record({
      updatedAt: fc.integer({ min: 1, max: 2 }),
      deletedAt: fc.constantFrom(null, 0, 1),
      note: fc.constantFrom(null, '', 'dal', 'दाल'),
      isAutoLinked: fc.boolean(),
    })
    .map((changes) => ({ ...original, ...changes }));
  fc.assert(
    fc.property(
      fc.array(version, { minLength: 2, maxLength: 6 }),
      (versions) => {
        expect(findWinner([...versions].reverse())).toEqual(
          findWinner(versions)
        );
      }
    ),
    { seed: 6 }
  );
});
