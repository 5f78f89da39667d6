import { eq } from 'drizzle-orm';
import { startNodePhone } from '../../../dev/node/nodePhone';
import { loadEventParser } from '../../../src/services/parsing';
import {
  BUNDLED_RULES,
  RULES_VERSION,
} from '../../../src/services/parsing/parserRules';
import { parserRules } from '../../../src/services/store/schema';
import { createPhonePeNotification } from '../../support/events';

test('rules of an older version are replaced by the bundled ones', async () => {
  const { store } = (await startNodePhone()).services;
  await store.write(async ({ orm }) => {
    await orm.delete(parserRules).where(eq(parserRules.position, 1));
    await orm.update(parserRules).set({ version: RULES_VERSION - 1 });
  });

  await loadEventParser(store);

  expect(await store.read(({ orm }) => orm.select().from(parserRules))).toEqual(
    BUNDLED_RULES.map((rule, position) => ({
      position,
      version: RULES_VERSION,
      rule,
    }))
  );
});

test('the parser is built from the stored rules', async () => {
  const { store } = (await startNodePhone()).services;
  await store.write(({ orm }) =>
    orm.update(parserRules).set({ rule: BUNDLED_RULES.at(-1) })
  );

  const parseEvent = await loadEventParser(store);

  expect(parseEvent(createPhonePeNotification())).toEqual({ kind: 'ignored' });
});
