import axios, { type AxiosError } from 'axios';
import {
  DELIVERY_TIMEOUT_MS,
  formatCodeMessage,
  type CodeSender,
} from './codeSender';

export function createSmsSender(gatewayUrl: string): CodeSender {
  return {
    async sendCode(recipient, code) {
      try {
        await axios.post(
          gatewayUrl,
          { to: recipient, text: formatCodeMessage(code) },
          { timeout: DELIVERY_TIMEOUT_MS, maxRedirects: 0, proxy: false }
        );
      } catch (error) {
        // The original error holds the request, with the code and the gateway's credentials.
        const failure = error as AxiosError;
        throw new Error(
          `SMS delivery failed: code=${failure.code} status=${failure.response?.status ?? 'none'}`
        );
      }
    },
  };
}
