import { readSettings, serverSettingsSchema } from '../../server/settings';
import { spawnScript } from '../support/serverProcess';
import { createTestDatabase } from '../support/testDatabase';

const DATABASE_URL = 'postgres://khanak@db.example/khanak';
const SMTP_URL = 'smtps://mail.example';

test('the defaults listen on loopback and trust no proxy', () => {
  const settings = readSettings(serverSettingsSchema, {
    DATABASE_URL,
    SMTP_URL,
    PORT: ' ',
  });
  expect(settings).toMatchObject({ HOST: '127.0.0.1', PORT: 8080 });
  expect(settings.TRUST_PROXY).toBeUndefined();
});

test('an SMS gateway alone is enough', () => {
  const environment = {
    DATABASE_URL,
    SMS_GATEWAY_URL: 'http://127.0.0.1:9000/send',
  };
  expect(readSettings(serverSettingsSchema, environment)).toMatchObject(
    environment
  );
});

test('TRUST_PROXY is a list', () => {
  const settings = readSettings(serverSettingsSchema, {
    DATABASE_URL,
    SMTP_URL,
    TRUST_PROXY: '::1, 192.0.2.0/24',
  });
  expect(settings.TRUST_PROXY).toEqual(['::1', '192.0.2.0/24']);
});

test.each([
  ['DATABASE_URL', 'mysql://db.example'],
  ['SMTP_URL', 'mail.example:587'],
  ['SMS_GATEWAY_URL', 'ftp://sms.example'],
  ['MAIL_FROM', 'Khanak'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['CODES_PER_ADDRESS_PER_HOUR', '0'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() =>
    readSettings(serverSettingsSchema, {
      DATABASE_URL,
      SMTP_URL,
      [name]: value,
    })
  ).toThrow(`${name} must`);
});

test('without settings the server exits and names all that are missing', async () => {
  const server = spawnScript('server/main.ts', {});
  expect(await server.waitForExit()).toBe(1);
  expect(server.getOutput()).toContain('DATABASE_URL must be set');
  expect(server.getOutput()).toContain(
    'SMTP_URL or SMS_GATEWAY_URL must be set'
  );
});

test('with a missing database the server exits and names the cause', async () => {
  const database = await createTestDatabase();
  await database.drop();
  const server = spawnScript('server/main.ts', {
    DATABASE_URL: database.url,
    SMTP_URL,
  });
  expect(await server.waitForExit()).toBe(1);
  expect(server.getOutput()).toMatch(
    /DATABASE_URL: database .* does not exist/
  );
});
