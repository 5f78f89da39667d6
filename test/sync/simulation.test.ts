import { runSchedule } from './runSchedule';

// In this schedule a phone's tombstone lists fewer members than the one that the server purged.
const PARTIAL_TOMBSTONE_SEED = 2047;
const SEEDS = [
  ...Array.from({ length: 29 }, (_value, index) => index + 1),
  PARTIAL_TOMBSTONE_SEED,
];

test.each(SEEDS)(
  'three phones end schedule %i with equal and correct books',
  async (seed) => {
    const checkedCounts = await runSchedule(seed);

    expect(checkedCounts.present + checkedCounts.absent).toBeGreaterThan(0);
  }
);
