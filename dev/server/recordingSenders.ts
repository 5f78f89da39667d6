import type { CodeSender, CodeSenders } from '../../server/senders/codeSender';
import type { SentCode } from './devMessages';

/** Senders that deliver nothing and keep each code in `sentCodes`, newest first. */
export function createRecordingSenders(): {
  codeSenders: CodeSenders;
  sentCodes: SentCode[];
} {
  const sentCodes: SentCode[] = [];
  const sender: CodeSender = {
    async sendCode(contact, code) {
      sentCodes.unshift({ contact, code });
    },
  };
  return { codeSenders: { email: sender, mobile: sender }, sentCodes };
}
