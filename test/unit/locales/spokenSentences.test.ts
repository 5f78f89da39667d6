import { startNodePhone } from '../../../dev/node/nodePhone';
import { LANGUAGES, type Language } from '../../../src/types/settings';
import { createPhonePeNotification } from '../../support/events';

const AMOUNTS = ['250', '1', '48.50'] as const;

const EXPECTED_SENTENCES: Record<
  Language,
  Record<(typeof AMOUNTS)[number], string>
> = {
  en: {
    '250': 'Received rupees 250 from Ravi',
    '1': 'Received rupees 1 from Ravi',
    '48.50': 'Received rupees 48 and 50 paise from Ravi',
  },
  hi: {
    '250': 'Ravi से 250 रुपये का पेमेंट मिला',
    '1': 'Ravi से 1 रुपये का पेमेंट मिला',
    '48.50': 'Ravi से 48 रुपये 50 पैसे का पेमेंट मिला',
  },
  mr: {
    '250': 'Ravi यांच्याकडून 250 रुपये जमा',
    '1': 'Ravi यांच्याकडून 1 रुपया जमा',
    '48.50': 'Ravi यांच्याकडून 48 रुपये 50 पैसे जमा',
  },
  gu: {
    '250': 'Ravi તરફથી 250 રૂપિયાનું પેમેન્ટ મળ્યું',
    '1': 'Ravi તરફથી 1 રૂપિયાનું પેમેન્ટ મળ્યું',
    '48.50': 'Ravi તરફથી 48 રૂપિયા 50 પૈસાનું પેમેન્ટ મળ્યું',
  },
  ta: {
    '250': 'Ravi அனுப்பிய 250 ரூபாய் வந்துள்ளது',
    '1': 'Ravi அனுப்பிய 1 ரூபாய் வந்துள்ளது',
    '48.50': 'Ravi அனுப்பிய 48 ரூபாய் 50 பைசா வந்துள்ளது',
  },
  te: {
    '250': 'Ravi నుంచి 250 రూపాయలు జమ అయింది',
    '1': 'Ravi నుంచి 1 రూపాయి జమ అయింది',
    '48.50': 'Ravi నుంచి 48 రూపాయలు 50 పైసలు జమ అయింది',
  },
  kn: {
    '250': 'Ravi ಅವರಿಂದ 250 ರೂಪಾಯಿ ಬಂದಿದೆ',
    '1': 'Ravi ಅವರಿಂದ 1 ರೂಪಾಯಿ ಬಂದಿದೆ',
    '48.50': 'Ravi ಅವರಿಂದ 48 ರೂಪಾಯಿ 50 ಪೈಸೆ ಬಂದಿದೆ',
  },
  bn: {
    '250': 'Ravi 250 টাকা দিয়েছেন',
    '1': 'Ravi 1 টাকা দিয়েছেন',
    '48.50': 'Ravi 48 টাকা 50 পয়সা দিয়েছেন',
  },
};

describe.each(LANGUAGES)('voiceLang=%s', (voiceLang) => {
  test.each(AMOUNTS)('speaks a payment of ₹%s', async (rupees) => {
    const phone = await startNodePhone();
    await phone.services.settings.updateSettings({ voiceLang });
    await phone.postNotification(createPhonePeNotification({ rupees }));

    expect(phone.listSpokenTexts()).toEqual([
      EXPECTED_SENTENCES[voiceLang][rupees],
    ]);
  });
});
