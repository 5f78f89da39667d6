import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { validateEvent } from '../../../../src/services/detection/incomingEvent';
import { readFixtureCases } from '../../../support/fixtures';
import { parseAndGroup } from './parseAndGroup';

const HERMES_BINARIES: Partial<Record<string, string>> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};
const BUNDLE_TIMEOUT_MS = 300_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'khanak-hermes-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

function buildBundle(): string {
  const bundlePath = path.join(outputDirectory, 'bundle.js');
  execFileSync(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    '--platform=android',
    '--dev=false',
    `--entry-file=${path.join(__dirname, 'entry.ts')}`,
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return readFileSync(bundlePath, 'utf8');
}

function runOnHermes(script: string): string {
  const scriptPath = path.join(outputDirectory, 'script.js');
  writeFileSync(scriptPath, script);
  return execFileSync(
    require.resolve(`hermes-engine-cli/${HERMES_BINARIES[process.platform]}`),
    ['-w', scriptPath],
    { encoding: 'utf8' }
  );
}

test(
  'the Metro-built parsers and grouping give the same results on Hermes as on Node',
  () => {
    const eventLists = readFixtureCases().flatMap((replayCase) =>
      'events' in replayCase
        ? [replayCase.events.flatMap((event) => validateEvent(event) ?? [])]
        : []
    );

    const output = runOnHermes(
      `var eventLists = ${JSON.stringify(eventLists)};\n${buildBundle()}`
    );

    expect(JSON.parse(output)).toEqual(eventLists.map(parseAndGroup));
  },
  BUNDLE_TIMEOUT_MS
);
