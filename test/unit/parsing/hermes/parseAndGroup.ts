import { createSighting } from '../../../../src/services/detection/createSighting';
import { groupSightings } from '../../../../src/services/grouping/groupSightings';
import { createEventParser } from '../../../../src/services/parsing/createEventParser';
import { BUNDLED_RULES } from '../../../../src/services/parsing/parserRules';
import type { IncomingEvent } from '../../../../src/types/detection';

const parseEvent = createEventParser(BUNDLED_RULES);

/** Parses `events` and groups their sightings as if two phones had each seen them all. */
export function parseAndGroup(events: IncomingEvent[]) {
  const results = events.map((event) => ({ event, result: parseEvent(event) }));
  const sightings = ['counter', 'personal'].flatMap((deviceId) =>
    results.flatMap(({ event, result }, index) =>
      result.kind === 'payment'
        ? {
            ...createSighting(event, result.payment, deviceId, 1),
            id: `${deviceId}-${index}`,
          }
        : []
    )
  );
  const groups = groupSightings(sightings).map((group) =>
    group.map((sighting) => sighting.id)
  );
  return { results, groups };
}
