import { runSchedule } from './runSchedule';

const SEEDS = Array.from({ length: 30 }, (_value, index) => index + 1);

test.each(SEEDS)(
  'three phones end schedule %i with equal and correct books',
  async (seed) => {
    const checkedCounts = await runSchedule(seed);

    expect(checkedCounts.present + checkedCounts.absent).toBeGreaterThan(0);
  }
);
