import { decodeEvent } from '../../../src/services/detection/incomingEvent';
import { createEventParser } from '../../../src/services/parsing/createEventParser';
import { BUNDLED_RULES } from '../../../src/services/parsing/parserRules';
import { createPhonePeNotification } from '../../support/events';

const parseEvent = createEventParser(BUNDLED_RULES);

test.each([
  ['com.phonepe.app', 'Money received', '₹500 received from Raju'],
  ['com.google.android.apps.nbu.paisa.user', 'Raju paid you ₹500', 'hello'],
])(
  'a chat in %s from a sender named "%s" goes to Review',
  (packageName, title, text) => {
    const event = decodeEvent(
      JSON.stringify(
        createPhonePeNotification({
          packageName,
          title,
          text,
          isConversation: true,
        })
      )
    );
    expect(event && parseEvent(event)).toMatchObject({
      kind: 'review',
      doubtfulPayment: {
        reason: 'chatStyle',
        retainedEvent: { title: '', text: '' },
      },
    });
  }
);
