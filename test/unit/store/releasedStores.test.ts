import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { startNodePhone } from '../../../dev/node/nodePhone';
import { readBooks } from '../../support/readBooks';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

// Each release has a database, and a JSON file of what `readBooks` returned for it then.
const FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures/stores');
const VERSIONS = readdirSync(FIXTURE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sqlite'))
  .map((fileName) => path.basename(fileName, '.sqlite'));

test.each(VERSIONS)('the store of release %s opens whole', async (version) => {
  const fixturePath = path.join(FIXTURE_DIRECTORY, version);
  const expected = JSON.parse(readFileSync(`${fixturePath}.json`, 'utf8'));
  const databasePath = path.join(createTemporaryDirectory(), 'khanak.sqlite');
  copyFileSync(`${fixturePath}.sqlite`, databasePath);

  const { services } = await startNodePhone({
    databasePath,
    state: { fixedTime: expected.time },
  });

  expect(await readBooks(services)).toMatchObject(expected.books);
});
