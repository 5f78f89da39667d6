import { parseArgs } from 'node:util';
import { runSchedule } from './runSchedule';

async function runSchedules(firstSeed: number, count: number) {
  const totals = { failed: 0, present: 0, absent: 0, either: 0 };
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    try {
      for (const [presence, paymentCount] of Object.entries(
        await runSchedule(seed)
      )) {
        totals[presence] += paymentCount;
      }
    } catch (error) {
      totals.failed += 1;
      console.error(`seed=${seed}: ${error}`);
    }
  }
  console.log(
    `${count} schedules, ${totals.failed} failed. Payments expected present: ${totals.present}, absent: ${totals.absent}, either: ${totals.either}.`
  );
  process.exitCode = totals.failed > 0 ? 1 : 0;
}

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    count: { type: 'string', default: '10000' },
  },
});
void runSchedules(Number(values.seed), Number(values.count));
