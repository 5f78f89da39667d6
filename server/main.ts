import { buildServer } from './buildServer';
import { SECOND_MS } from './durations';
import { exitWithError } from './exitWithError';
import { openPostgresStore } from './postgres/postgresStore';
import { createMailSender } from './senders/mailSender';
import { createSmsSender } from './senders/smsSender';
import { readSettings, serverSettingsSchema } from './settings';

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

/** The listeners stay, because npm and the terminal may each deliver the same signal. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

async function runServer(): Promise<void> {
  const settings = readSettings(serverSettingsSchema, process.env);
  const { SMTP_URL, MAIL_FROM, SMS_GATEWAY_URL } = settings;
  const store = await openPostgresStore(settings.DATABASE_URL).catch((error) =>
    exitWithError('Cannot open the database at DATABASE_URL', error)
  );
  const app = await buildServer({
    store,
    codeSenders: {
      email: SMTP_URL ? createMailSender(SMTP_URL, MAIL_FROM) : undefined,
      mobile: SMS_GATEWAY_URL ? createSmsSender(SMS_GATEWAY_URL) : undefined,
    },
    getTime: Date.now,
    codesPerAddressPerHour: settings.CODES_PER_ADDRESS_PER_HOUR,
    trustedProxies: settings.TRUST_PROXY,
    logLevel: settings.LOG_LEVEL,
  });
  const shutdownSignal = waitForShutdownSignal();
  await app.listen({ host: settings.HOST, port: settings.PORT });

  app.log.info({ signal: await shutdownSignal }, 'Shutting down');
  setTimeout(() => {
    app.log.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await app.close();
  await store.close();
}

runServer().catch((error) => exitWithError('The server cannot run', error));
