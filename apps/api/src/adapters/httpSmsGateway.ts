import type { SmsGatewayConfig } from '../config/smsGatewayConfig';
import type { SmsGateway } from './smsGateway';

// Below the app's 10 s timeout, so that the user gets our message and not a network error.
const DEFAULT_TIMEOUT_MS = 8_000;

function escapeJsonString(value: string): string {
  return JSON.stringify(value).slice(1, -1);
}

/** Sends each SMS as one HTTP request: a POST if SMS_BODY is set, and otherwise a GET. */
export function createHttpSmsGateway(
  config: SmsGatewayConfig,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): SmsGateway {
  const isJsonBody = config.SMS_HEADERS.get('Content-Type')?.startsWith('application/json');
  const escapeBodyValue = isJsonBody ? escapeJsonString : encodeURIComponent;

  return {
    async send(phone, text) {
      const values = { phone, phoneDigits: phone.slice(1), text };
      const fillTemplate = (template: string, escapeValue: (value: string) => string) =>
        template.replace(/\{(phone|phoneDigits|text)\}/g, (_match, name: keyof typeof values) =>
          escapeValue(values[name]),
        );

      // The errors omit the URL and the response body, which can hold the password and the code.
      const response = await fetch(fillTemplate(config.SMS_URL, encodeURIComponent), {
        method: config.SMS_BODY ? 'POST' : 'GET',
        headers: config.SMS_HEADERS,
        body: config.SMS_BODY && fillTemplate(config.SMS_BODY, escapeBodyValue),
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      }).catch((error: Error & { cause?: { code?: string } }) => {
        throw new Error(`The request to SMS_URL failed: ${error.cause?.code ?? error.name}`);
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS_URL answered with status ${response.status}`);
    },
  };
}
