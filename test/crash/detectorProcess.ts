import { appendFileSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { openNodeDatabase, startNodePhone } from '../../dev/node/nodePhone';
import { createAnnouncer } from '../../src/services/alerts/announcer';
import { createDetector } from '../../src/services/detection/detector';

// Drains the queue in DIRECTORY, and sends itself SIGKILL at its KILL_STEP-th step.
// A step is the moment before or after a statement, a queue removal or an announcement.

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
    runStatement: addKillPoints(connection.runStatement),
  };
}

async function drainQueue() {
  let currentEvent;
  const eventQueue = {
    readEvents: async () => [currentEvent],
    removeEvent: addKillPoints((id) => rmSync(path.join(queueDirectory, id))),
  };
  const phone = await startNodePhone({
    openDatabase,
    overrides: { eventQueue },
  });
  const { services } = phone;
  const recordingChannel = {
    announce: addKillPoints((_hash, text) =>
      appendFileSync(path.join(directory, 'announced.txt'), `${text}\n`)
    ),
  };
  const detector = createDetector(
    services,
    services.parseEvent,
    createAnnouncer(services, recordingChannel, services.voices)
  );

  for (const id of readdirSync(queueDirectory).sort()) {
    currentEvent = {
      id,
      payload: readFileSync(path.join(queueDirectory, id), 'utf8'),
    };
    const { postedAt, receivedAt } = JSON.parse(currentEvent.payload);
    phone.updateState({ fixedTime: postedAt ?? receivedAt });
    await detector.processQueue();
  }
}

void drainQueue();
