import { LIMITS } from '@fieldturn/contract';
import { codedError } from '../../domain/codedError.js';

const timeOf = (message) => Date.parse(message.createdAt);

export const newestFirst = (messages) => [...messages].sort((a, b) => timeOf(b) - timeOf(a));

export const isTooLong = (typed) => typed.trim().length > LIMITS.supportMessage;

/** Saves a message on the phone. Sync takes it to the server, at once or when there is a signal. */
export const sendMessage = ({ services, records, now = Date.now }, typed) =>
  records.transact((tx) => {
    const text = typed.trim();
    if (!text) throw codedError('empty');
    if (isTooLong(text)) throw codedError('too-long', { limit: LIMITS.supportMessage });
    const [last] = newestFirst(tx.tables.messages.all());
    // After the message that it answers, even when this phone's clock is behind.
    const createdAt = new Date(Math.max(now(), last ? timeOf(last) + 1 : 0)).toISOString();
    tx.save('messages', { id: services.newId(), from: 'user', text, createdAt });
  });
