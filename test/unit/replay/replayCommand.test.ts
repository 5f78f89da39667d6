import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runCase } from '../../../dev/replay/runCase';
import { createPhonePeNotification } from '../../support/events';

const event = createPhonePeNotification({ postedAt: 1799400000000 });
const paymentLine = JSON.stringify({ id: 'tea', events: [event] });

const directory = mkdtempSync(path.join(tmpdir(), 'khanak-replay-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runReplay(contents: string, ...options: string[]) {
  const inputPath = path.join(directory, 'cases.jsonl');
  writeFileSync(inputPath, contents);
  return spawnSync(
    'npm',
    ['run', '-s', 'replay', '--', inputPath, ...options],
    { encoding: 'utf8' }
  );
}

test('prints one line for a case in a file with a BOM, CRLF and blank lines', () => {
  const { status, stdout, stderr } = runReplay(`\ufeff${paymentLine}\r\n\r\n`);

  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  expect(JSON.parse(stdout)).toEqual({
    id: 'tea',
    payments: [
      {
        amountPaise: 25000,
        partyName: 'Ravi K',
        upiRef: null,
        upiApp: 'phonepe',
        source: 'notification',
        occurredAt: event.postedAt,
      },
    ],
    announced: ['Received rupees 250 from Ravi'],
  });
});

test('reports a difference on standard error and exits with 1', () => {
  const line = JSON.stringify({
    id: 'tea',
    events: [event],
    expect: { payments: [{ amountPaise: 100 }] },
  });

  expect(runReplay(line)).toMatchObject({
    status: 1,
    stderr: 'tea: payments[0].amountPaise: expected 100, got 25000\n',
  });
});

test('names each bad line and still runs the others', () => {
  const { status, stdout, stderr } = runReplay(
    `{"id":\n\n{"id":"empty"}\n${paymentLine}`
  );

  expect(status).toBe(2);
  expect(stderr).toMatch(/line 1: SyntaxError.*\n.*line 3: events: /);
  expect(JSON.parse(stdout)).toMatchObject({ id: 'tea' });
});

test('--pdf writes a statement', () => {
  const pdfPath = path.join(directory, 'statement.pdf');

  expect(runReplay(paymentLine, '--pdf', pdfPath).status).toBe(0);
  expect(readFileSync(pdfPath, 'latin1')).toMatch(/^%PDF-/);
});

test('malformed events are dropped', async () => {
  const { output } = await runCase({
    id: 'tea',
    events: [null, 'text', { ...event, postedAt: 'noon' }, event],
  });

  expect(output).toMatchObject({ payments: [{ amountPaise: 25000 }] });
});

test.each([{ payments: [] }, { announced: 0 }, { review: ['hidden'] }])(
  'the unmet expectation %j is a difference',
  async (expected) => {
    const { differences } = await runCase({
      id: 'tea',
      events: [event],
      expect: expected,
    });

    expect(differences).toHaveLength(1);
  }
);
