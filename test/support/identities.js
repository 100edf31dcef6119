import { randomInt, randomUUID } from 'node:crypto';

export const newEmail = () => `${randomUUID()}@fieldturn.example`;

/** Sign-in limits each caller, so each test names its own, from the documentation range. */
export const newCaller = () => ({
  'x-forwarded-for': `2001:db8:${randomInt(0xffff).toString(16)}:${randomInt(0xffff).toString(16)}::1`,
});
