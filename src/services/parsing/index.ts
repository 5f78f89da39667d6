import type { EventParser } from '../../types/detection';
import { parserRules } from '../store/schema';
import type { Store } from '../store/store';
import { createEventParser } from './createEventParser';
import { BUNDLED_RULES, RULES_VERSION } from './parserRules';

/** Seeds the bundled rules when the store's are of another version, and builds the parser from the store. */
export async function loadEventParser(store: Store): Promise<EventParser> {
  let stored = await store.read(({ orm }) =>
    orm.select().from(parserRules).orderBy(parserRules.position)
  );
  if (stored[0]?.version !== RULES_VERSION) {
    stored = BUNDLED_RULES.map((rule, position) => ({
      position,
      version: RULES_VERSION,
      rule,
    }));
    await store.write(async ({ orm }) => {
      await orm.delete(parserRules);
      await orm.insert(parserRules).values(stored);
    });
  }
  return createEventParser(stored.map(({ rule }) => rule));
}
