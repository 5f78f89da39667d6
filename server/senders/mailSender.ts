import { createTransport } from 'nodemailer';
import {
  DELIVERY_TIMEOUT_MS,
  formatCodeMessage,
  type CodeSender,
} from './codeSender';

export function createMailSender(smtpUrl: string, from: string): CodeSender {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: DELIVERY_TIMEOUT_MS,
    connectionTimeout: DELIVERY_TIMEOUT_MS,
    greetingTimeout: DELIVERY_TIMEOUT_MS,
    socketTimeout: DELIVERY_TIMEOUT_MS,
  });
  return {
    async sendCode(recipient, code) {
      try {
        await transport.sendMail({
          from,
          to: recipient,
          subject: 'Your Khanak sign-in code',
          text: formatCodeMessage(code),
        });
      } catch (error) {
        // The original message quotes the SMTP reply, which often names the recipient.
        const failure = error as { code?: string; responseCode?: number };
        throw new Error(
          `SMTP delivery failed: code=${failure.code} responseCode=${failure.responseCode ?? 'none'}`
        );
      }
    },
  };
}
