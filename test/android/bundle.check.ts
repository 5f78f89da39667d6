import { createPhonePeNotification } from '../support/events';
import { listBundledFiles } from './bundleRuntime';
import { runColdStart, type ColdStartResult } from './coldStart';

const TOOLING_FILE = /^(dev|test|bench|server)\//;
const SCREEN_ONLY_FILE =
  /^src\/(App|components\/|hooks\/|device\/views\/|services\/export\/)|node_modules\/(pdf-lib|fontkit|@react-navigation)\//;

test('the bundle holds the app and no tooling', () => {
  const files = listBundledFiles();
  expect(files).toContain('src/App.tsx');
  expect(files.filter((file) => TOOLING_FILE.test(file))).toEqual([]);
});

describe('a background cold start', () => {
  let result: ColdStartResult;

  beforeAll(async () => {
    result = await runColdStart(createPhonePeNotification());
  });

  test('logs no error', () => {
    expect(result.logLines).toEqual([]);
  });

  test('announces the queued payment', () => {
    expect(result.outputs).toEqual(['chime', 'haptic', 'Received rupees 250 from Ravi']);
  });

  test('empties the queue', () => {
    expect(result.queuedEventCount).toBe(0);
  });

  test('evaluates only the catalog in use', () => {
    expect(result.evaluatedFiles.filter((file) => /^src\/locales\/.+\.json$/.test(file))).toEqual(['src/locales/en.json']);
  });

  test('evaluates no screen, view or PDF code', () => {
    expect(result.evaluatedFiles).toContain('src/services/detection/detector.ts');
    expect(result.evaluatedFiles.filter((file) => SCREEN_ONLY_FILE.test(file))).toEqual([]);
  });
});
