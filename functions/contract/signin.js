import { string } from 'yup';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

// Text pasted from a mail app brings spaces and invisible direction marks with it.
const withoutBlanks = (text) => String(text).replace(/[\s\u200b-\u200f\u202a-\u202e\u2060]/g, '');

export const emailSchema = string()
  .transform((text) => withoutBlanks(text).toLowerCase())
  .required('invalid-email')
  .max(254, 'invalid-email')
  .email('invalid-email')
  .matches(/@.+\./, 'invalid-email');

export const codeSchema = string()
  .transform(withoutBlanks)
  .required('invalid-code')
  .matches(new RegExp(`^\\d{${CODE_DIGITS}}$`), 'invalid-code');
