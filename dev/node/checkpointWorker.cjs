const { parentPort, workerData } = require('node:worker_threads');
const SqliteDatabase = require('better-sqlite3');

const database = new SqliteDatabase(workerData, { fileMustExist: true });
parentPort.on('message', () => {
  database.pragma('wal_checkpoint(PASSIVE)');
  parentPort.postMessage('finished');
});
