import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseCaseFile, type ReplayCase } from '../../dev/replay/replayCase';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');

/** Returns the cases of every `.jsonl` file in test/fixtures. */
export function readFixtureCases(): ReplayCase[] {
  return readdirSync(FIXTURE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.jsonl'))
    .flatMap((fileName) => {
      const { cases, errors } = parseCaseFile(
        readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8')
      );
      if (errors.length > 0) {
        throw new Error(`${fileName}: ${errors.join('; ')}`);
      }
      return cases;
    });
}
