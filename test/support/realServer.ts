import { startMailServer, type MailServer } from './mailServer';
import {
  startServerProcess,
  type ServerEnvironment,
  type ServerProcess,
} from './serverProcess';
import { createTestDatabase, type TestDatabase } from './testDatabase';

export interface RealServer extends Pick<MailServer, 'readCode'> {
  url: string;
  database: TestDatabase;
  process: ServerProcess;
  /** The process's settings, with which another can share its database. */
  settings: ServerEnvironment;
  stop(): Promise<void>;
}

/** Starts the production server process with a database and an SMTP server of its own. */
export async function startRealServer(
  overrides: ServerEnvironment = {}
): Promise<RealServer> {
  const database = await createTestDatabase();
  const mailServer = await startMailServer();
  const stopDependencies = () =>
    Promise.all([mailServer.stop(), database.drop()]);
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: mailServer.url,
    // Every test client has the loopback address.
    CODES_PER_ADDRESS_PER_HOUR: '100000',
    ...overrides,
  };
  const serverProcess = await startServerProcess(settings).catch(
    async (error) => {
      await stopDependencies();
      throw error;
    }
  );
  return {
    url: serverProcess.url,
    database,
    process: serverProcess,
    settings,
    readCode: mailServer.readCode,
    async stop() {
      await serverProcess.stop();
      await stopDependencies();
    },
  };
}
