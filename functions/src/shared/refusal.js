import { HttpsError } from 'firebase-functions/v2/https';

/** An error whose `reason` the app turns into a message. */
export const refusal = (status, reason, details) =>
  new HttpsError(status, reason, { ...details, reason });

/** The value as a Yup schema casts it. The schema's message is the refusal's reason. */
export function checked(schema, value) {
  try {
    return schema.validateSync(value);
  } catch (error) {
    throw refusal(
      'invalid-argument',
      /^[a-z-]+$/.test(error.message) ? error.message : 'bad-request',
    );
  }
}
