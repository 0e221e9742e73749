import Joi from 'joi';

export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

/** Digits, which may be grouped by single spaces or dashes. */
const NUMBER_PATTERN = /\d(?:[ \-–−ー]?\d)*/g;

// joi's email rule rejects the consecutive dots of Japanese carrier addresses.
const emailSchema = Joi.string()
  .max(MAX_EMAIL_LENGTH)
  .pattern(/^[^\s@]+@[^\s@]+\.[^\s@.]{2,}$/);

/** Accepts full-width characters, capitals and surrounding spaces. */
export function parseEmail(text: string): string | undefined {
  // joi's lowercase() follows the phone's locale, which in Turkish maps I to ı.
  const email = text.normalize('NFKC').trim().toLowerCase();
  return emailSchema.validate(email).error ? undefined : email;
}

/** Finds the only six-digit number in typed or pasted text, in ASCII or full-width digits. */
export function parseCode(text: string): string | undefined {
  const codes = (text.normalize('NFKC').match(NUMBER_PATTERN) ?? [])
    .map((number) => number.replace(/\D/g, ''))
    .filter((digits) => digits.length === CODE_LENGTH);
  return codes.length === 1 ? codes[0] : undefined;
}
