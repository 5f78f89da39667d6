import type { IncomingEvent } from '../../../../src/types/detection';
import { parseAndGroup } from './parseAndGroup';

// The test prepends `eventLists` to the bundle. `print` is the Hermes shell's standard output.
declare const eventLists: IncomingEvent[][];
declare function print(text: string): void;

print(JSON.stringify(eventLists.map(parseAndGroup)));
