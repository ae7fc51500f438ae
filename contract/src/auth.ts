import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import * as z from 'zod';

import { idSchema, textSchema, timeSchema, withoutUnseen } from './common';
import { refuseAs } from './errors';
import { profileSchema } from './profiles';
import { withPlainDigits } from './words';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const MAX_IDENTIFIER_LENGTH = 254;
const MAX_DEVICE_NAME_LENGTH = 100;
const LETTER_AFTER_DIGIT = /\d\s*\p{L}/u;

/** A mobile number in E.164, however it was typed. A number without a country is Indian. */
export function toPhoneNumber(typed: string): string | null {
  const plain = withPlainDigits(withoutUnseen(typed));
  const phone = parsePhoneNumberFromString(plain, 'IN');

  // The library skips letters after a number, where one may be a mistyped digit.
  return phone?.isValid() && !LETTER_AFTER_DIGIT.test(plain) ? phone.number : null;
}

export function isEmail(identifier: string): boolean {
  return identifier.includes('@');
}

/** A phone number in the groups that people read it in. An email address stays as it is. */
export function formatIdentifier(identifier: string): string {
  const phone = parsePhoneNumberFromString(identifier, { extract: false });

  return phone?.formatInternational() ?? identifier;
}

function toEmail(typed: string): string | null {
  const email = withoutUnseen(typed).toLowerCase();

  return z.email().safeParse(email).success ? email : null;
}

export const identifierSchema = z
  .string()
  .max(MAX_IDENTIFIER_LENGTH)
  .transform((typed, context) => {
    const identifier = isEmail(typed) ? toEmail(typed) : toPhoneNumber(typed);
    if (identifier) return identifier;

    context.addIssue(isEmail(typed) ? 'invalid_email' : 'invalid_phone');
    return z.NEVER;
  });

const codeSchema = z
  .string()
  .overwrite(typed => withPlainDigits(withoutUnseen(typed)).replace(/[\s-]/g, ''))
  .length(CODE_LENGTH, refuseAs('invalid_code'))
  .regex(/^\d*$/, refuseAs('invalid_code'));

const deviceNameSchema = textSchema.min(1).max(MAX_DEVICE_NAME_LENGTH);

export const codeRequestSchema = z.object({ identifier: identifierSchema });
export const codeAttemptSchema = z.object({
  identifier: identifierSchema,
  code: codeSchema,
  device_name: deviceNameSchema.optional(),
  /** Random. It lets this caller alone repeat the attempt, if the answer is lost. */
  attempt_id: idSchema.optional(),
});
export const signInSchema = z.object({ token: z.string(), profile: profileSchema.nullable() });

export const signedInDeviceSchema = z.object({
  /** The id of its session. */
  id: idSchema,
  device_name: z.string().nullable(),
  created_at: timeSchema,
  is_current: z.boolean(),
});

export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;
export type CodeAttempt = z.infer<typeof codeAttemptSchema>;
export type SignIn = z.infer<typeof signInSchema>;
