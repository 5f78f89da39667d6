import { fileURLToPath } from 'node:url';
import Share from 'react-native-share';
import { externalApps } from '../../../src/device/externalApps';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('../../../src/device/specs/NativeExternalApps', () => ({}));

test('a shared file name with URL syntax decodes to the same path', async () => {
  const path = '/cache/exports/रवि #2 100%?.pdf';
  await externalApps.openShareSheet({
    title: 'Statement',
    file: { path, mimeType: 'application/pdf' },
  });
  const options = jest.mocked(Share.open).mock.lastCall?.[0];
  expect(fileURLToPath(String(options?.url))).toBe(path);
});
