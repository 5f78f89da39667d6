import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { openNodeDatabase } from '../../dev/node/nodePhone';
import { pickUpiReference } from '../../dev/sampleShop/sampleValues';
import { createSeededRandom } from '../../dev/sampleShop/seededRandom';
import { getTotals } from '../../src/services/books/totals';
import { openStore } from '../../src/services/store/store';
import { MINUTE_MS } from '../../src/utils/durations';
import { createBankSms, createPhonePeNotification } from '../support/events';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

const KILL_COUNT = 200;
const PAYMENT_COUNT = 300;
// About three events' worth of steps after start-up.
const MAX_KILL_STEP = 110;
const BUNDLE_PATH = path.resolve('build/crash/detectorProcess.js');

const random = createSeededRandom(20270108);
const directory = createTemporaryDirectory();
// Distinct amounts give each payment its own sentence.
const rupeeAmounts = Array.from(
  { length: PAYMENT_COUNT },
  (_value, index) => index + 10
);
const exitSignals = [];

function queueSeededDay() {
  const events = rupeeAmounts.flatMap((rupees, index) => {
    const time = Date.UTC(2027, 0, 8, 2) + index * 2 * MINUTE_MS;
    const notification = createPhonePeNotification({
      rupees,
      postedAt: time,
      when: time,
      key: `key${index}`,
    });
    const sms = createBankSms({
      rupees,
      receivedAt: time + 5000,
      upiRef: pickUpiReference(random),
    });
    return random.pickItem([
      [notification],
      [sms],
      [notification, sms],
      [sms, notification],
      [notification, notification, sms],
    ]);
  });
  mkdirSync(path.join(directory, 'queue'));
  events.forEach((event, index) =>
    writeFileSync(
      path.join(directory, 'queue', String(index).padStart(5, '0')),
      JSON.stringify(event)
    )
  );
}

function runDetectorProcess(killStep) {
  return spawnSync(
    process.execPath,
    [BUNDLE_PATH, directory, String(killStep)],
    { stdio: 'inherit' }
  );
}

beforeAll(() => {
  // Bundled once, because compiling TypeScript in each of 200 processes takes minutes.
  buildSync({
    entryPoints: [path.join(__dirname, 'detectorProcess.ts')],
    outfile: BUNDLE_PATH,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
  });
  queueSeededDay();
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
    exitSignals.push(
      runDetectorProcess(1 + random.nextInteger(MAX_KILL_STEP)).signal
    );
  }
  runDetectorProcess(Infinity);
}, 600_000);

test('the process was killed 200 times', () => {
  expect(exitSignals).toEqual(Array(KILL_COUNT).fill('SIGKILL'));
});

test("the day's total is exact", async () => {
  const store = await openStore(() =>
    openNodeDatabase(path.join(directory, 'khanak.db'))
  );
  const expectedPaise = rupeeAmounts.reduce(
    (sum, rupees) => sum + rupees * 100,
    0
  );

  expect((await getTotals(store, {})).received).toEqual({
    amountPaise: expectedPaise,
    count: PAYMENT_COUNT,
  });
});

test('each payment was spoken exactly once', () => {
  const sentences = readFileSync(path.join(directory, 'announced.txt'), 'utf8')
    .trim()
    .split('\n');

  expect(sentences).toEqual(
    rupeeAmounts.map((rupees) => `Received rupees ${rupees} from Ravi`)
  );
});
