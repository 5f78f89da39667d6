import {
  appendFileSync,
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { openNodeDatabase, startNodePhone } from '../../dev/node/nodePhone';

// Drains the queue in DIRECTORY, and sends itself SIGKILL at its KILL_STEP-th step.
// A step is the moment before or after a statement, a queue removal or a part of an alert.

const [directory, killStep] = process.argv.slice(2);
const queueDirectory = path.join(directory, 'queue');
let stepCount = 0;

function countStep() {
  if (++stepCount === Number(killStep)) {
    process.kill(process.pid, 'SIGKILL');
  }
}

function addKillPoints(operation) {
  return async (...args) => {
    countStep();
    const result = await operation(...args);
    countStep();
    return result;
  };
}

async function openDatabase() {
  const connection = await openNodeDatabase(path.join(directory, 'khanak.db'));
  return {
    ...connection,
    queryRows: addKillPoints(connection.queryRows),
    queryValue: addKillPoints(connection.queryValue),
    runStatement: addKillPoints(connection.runStatement),
  };
}

const keyValueStorage = {
  async getItem(key) {
    const file = path.join(directory, key);
    return existsSync(file) ? readFileSync(file, 'utf8') : null;
  },
  async setItem(key, value) {
    countStep();
    writeFileSync(path.join(directory, key), value);
  },
};

// There is no step between marking a payment as spoken and speaking it, where a kill loses the speech.
const speaker = {
  playChime: addKillPoints(() => setImmediate()),
  async speakText(text) {
    appendFileSync(path.join(directory, 'announced.txt'), `${text}\n`);
    countStep();
  },
};

async function drainQueue() {
  let dueEvents = [];
  const eventQueue = {
    readEvents: async () => dueEvents,
    removeEvent: addKillPoints((id) => rmSync(path.join(queueDirectory, id))),
  };
  const { services } = await startNodePhone({
    openDatabase,
    speaker,
    // No event is older than this clock, so each payment gets a sentence of its own.
    state: { fixedTime: 1 },
    overrides: { eventQueue, keyValueStorage },
  });

  for (const id of readdirSync(queueDirectory).sort()) {
    dueEvents = [
      { id, payload: readFileSync(path.join(queueDirectory, id), 'utf8') },
    ];
    await services.detector.processQueue();
    // The alerts of up to two events wait in the channel.
    if (Number(id) % 2 === 0) {
      await services.announcer.waitUntilIdle();
    }
  }
}

void drainQueue();
