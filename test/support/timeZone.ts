import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`, and only the real one resets V8's time zone.
const { env }: NodeJS.Process = runInThisContext('process');

/** Runs the tests of the enclosing `describe` in the IANA zone `timeZone`. */
export function setSuiteTimeZone(timeZone: string): void {
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  beforeAll(() => {
    env.TZ = timeZone;
  });
  afterAll(() => {
    env.TZ = originalTimeZone;
  });
}
