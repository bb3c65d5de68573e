import { z } from 'zod';

const headersSchema = z.string().transform((text, context) => {
  try {
    return new Headers(JSON.parse(text) as Record<string, string>);
  } catch {
    context.addIssue('must be a JSON object, such as {"Content-Type":"application/json"}');
    return z.NEVER;
  }
});

const BODY_CONTENT_TYPE = /^application\/(json|x-www-form-urlencoded)\b/;

export const smsGatewayConfigSchema = z
  .object({
    SMS_URL: z.url({ protocol: /^https?$/ }),
    SMS_HEADERS: headersSchema.prefault('{}'),
    SMS_BODY: z.string().optional(),
  })
  .superRefine(({ SMS_URL, SMS_HEADERS, SMS_BODY }, context) => {
    const templates = SMS_URL + (SMS_BODY ?? '');
    if (!templates.includes('{text}') || !/\{phone(Digits)?\}/.test(templates)) {
      const message = 'it or SMS_BODY must contain {text}, and {phone} or {phoneDigits}';
      context.addIssue({ code: 'custom', path: ['SMS_URL'], message });
    }
    if (/^\w+:\/\/[^/?]*@/.test(SMS_URL)) {
      const message = 'must not contain user:password@; put an Authorization header in SMS_HEADERS';
      context.addIssue({ code: 'custom', path: ['SMS_URL'], message });
    }
    if (SMS_BODY && !BODY_CONTENT_TYPE.test(SMS_HEADERS.get('Content-Type') ?? '')) {
      const message =
        'needs a Content-Type of application/json or application/x-www-form-urlencoded in SMS_HEADERS';
      context.addIssue({ code: 'custom', path: ['SMS_BODY'], message });
    }
  });
export type SmsGatewayConfig = z.output<typeof smsGatewayConfigSchema>;
