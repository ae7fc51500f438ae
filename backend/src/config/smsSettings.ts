import { CODE_LIFETIME_MINUTES, isCountry } from '@tapri/contract';
import { isJSON, isPlainObject } from 'es-toolkit';
import * as z from 'zod';

export const CODE_TEXT = `{code} is your Tapri code. It works for ${CODE_LIFETIME_MINUTES} minutes. Never share it.`;

const countSchema = z.coerce.number().int().min(0).max(1_000_000_000);

const countriesSchema = z
  .string()
  .transform(typed => typed.toUpperCase().match(/[^\s,]+/g) ?? [])
  .refine(codes => codes.every(isCountry), 'must be two-letter country codes, such as IN,NP,AE');

const bodySchema = z
  .string()
  .refine(isJsonObject, { error: 'must be a JSON object', abort: true })
  .regex(/{(to|digits)}/, 'must hold {to} or {digits}')
  .regex(/{(text|code)}/, 'must hold {text} or {code}');

/** Who gets a text, what it says, and how many may go in a day. */
export const smsRulesSchema = z.object({
  SMS_COUNTRIES: countriesSchema.transform(more => ['IN', ...more]).default(['IN']),
  SMS_TEXT: z.string().includes('{code}', 'must hold {code}').default(CODE_TEXT),
  SMS_DAILY_BUDGET: countSchema.default(2000),
  SMS_DAILY_PER_NUMBER: countSchema.default(10),
  // A campus or a mobile carrier puts thousands of people behind one address.
  SMS_DAILY_PER_ADDRESS: countSchema.default(300),
});

/** The shape of the request that the gateway wants. */
export const smsRequestSchema = z.object({
  SMS_GATEWAY_HEADER: z
    .string()
    .regex(/^[\w-]+:[^:\n]*{token}$/, 'must look like authkey: {token}')
    .default('Authorization: Bearer {token}'),
  SMS_GATEWAY_BODY: bodySchema.default('{"to":"{to}","text":"{text}"}'),
  SMS_GATEWAY_ENCODING: z.enum(['json', 'form']).default('json'),
  SMS_GATEWAY_SUCCESS: z.string().default(''),
});

export type SmsRules = z.infer<typeof smsRulesSchema>;
export type SmsGateway = z.infer<typeof smsRequestSchema> & {
  SMS_GATEWAY_URL: string;
  SMS_GATEWAY_TOKEN: string;
};

function isJsonObject(text: string): boolean {
  return isJSON(text) && isPlainObject(JSON.parse(text));
}
