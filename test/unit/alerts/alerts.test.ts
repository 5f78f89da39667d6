import { setTimeout as sleep } from 'node:timers/promises';
import { startNodePhone } from '../../../dev/node/nodePhone';
import { formatPaymentSentence } from '../../../src/services/alerts/spokenText';
import { createPhonePeNotification } from '../../support/events';
import { listAllRows } from '../../support/storeContents';

const SILENT_SPEAKER = {
  playChime: async () => undefined,
  speakText: async () => undefined,
  stopSpeaking: async () => undefined,
};
const rejectPlayback = () => Promise.reject(new Error('Audio is unavailable'));

test.each([
  [25_000, 'Ravi K', 'Received rupees 250 from Ravi'],
  [4850, 'S. N. PADMA RAO', 'Received rupees 48 and 50 paise from Padma Rao'],
  [5, 'Mr Yusuf', 'Received 5 paise from Yusuf'],
  [10_000, 'usha.nair7@okaxis', 'Received rupees 100'],
  [10_000, 'USHA NAIR (9000000001@ybl)', 'Received rupees 100 from Usha Nair'],
  [100, 'Yash 5000 ५०००', 'Received rupees 1 from Yash'],
  [10_000, 'रवि शर्मा', 'Received rupees 100 from रवि शर्मा'],
  [10_000, '', 'Received rupees 100'],
])(
  '%i paise from "%s" is spoken as "%s"',
  async (amountPaise, partyName, expectedSentence) => {
    const { services } = await startNodePhone();

    expect(formatPaymentSentence(services.i18n.t, amountPaise, partyName)).toBe(
      expectedSentence
    );
  }
);

test.each([
  ['normal', {}, ['chime', 'haptic', 'speech']],
  ['normal', { soundOn: false }, ['haptic', 'speech']],
  ['normal', { voiceOn: false }, ['chime', 'haptic']],
  ['vibrate', {}, ['haptic']],
  ['silent', {}, []],
])(
  'ringerMode=%s with settings %j gives %j',
  async (ringerMode, settings, expectedKinds) => {
    const phone = await startNodePhone({ state: { ringerMode } });
    await phone.services.settings.updateSettings(settings);
    await phone.postNotification(createPhonePeNotification());

    expect(phone.outputs.map((output) => output.kind)).toEqual(expectedKinds);
  }
);

test('an alert starts only after the previous one has ended', async () => {
  const timeline = [];
  const speaker = {
    ...SILENT_SPEAKER,
    playChime: async () => timeline.push('start'),
    speakText: () => sleep(20).then(() => timeline.push('end')),
  };
  const phone = await startNodePhone({ speaker });
  await Promise.all(
    [1, 2].map((rupees) =>
      phone.postNotification(createPhonePeNotification({ rupees }))
    )
  );

  expect(timeline).toEqual(['start', 'end', 'start', 'end']);
});

test('a failed chime does not stop the voice', async () => {
  const phone = await startNodePhone({
    speaker: { ...SILENT_SPEAKER, playChime: rejectPlayback },
  });
  await phone.postNotification(createPhonePeNotification());

  expect(phone.listSpokenTexts()).toHaveLength(1);
});

test('failed speech does not lose the payment', async () => {
  const phone = await startNodePhone({
    speaker: { ...SILENT_SPEAKER, speakText: rejectPlayback },
  });
  await phone.postNotification(createPhonePeNotification());

  expect(await listAllRows(phone.services.store)).toHaveLength(1);
});

test('a missing voice falls back to English', async () => {
  const phone = await startNodePhone({ state: { installedVoices: ['en'] } });
  await phone.services.settings.updateSettings({ voiceLang: 'ta' });
  await phone.postNotification(createPhonePeNotification());

  expect(phone.outputs).toContainEqual({
    kind: 'speech',
    text: 'Received rupees 250 from Ravi',
    language: 'en',
  });
});

test('an engine that once lists no voices does not change the voice language', async () => {
  const phone = await startNodePhone();
  const { settings, voices } = phone.services;
  await settings.updateSettings({ voiceLang: 'ta' });
  phone.updateState({ installedVoices: [] });
  await voices.refreshVoices();

  expect(voices.getVoiceLanguage()).toBe('ta');
});
