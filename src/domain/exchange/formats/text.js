import { TextDecoder, TextEncoder, getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { codedError } from '../../codedError.js';

/** Unicode only: nothing in a file tells one Windows code page from another. */
export function decodeText(bytes, refusal = 'not-unicode') {
  try {
    const text = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
    if (text.includes('\0')) throw new TypeError('Text holds no NUL');
    return text;
  } catch (cause) {
    throw codedError(refusal, {}, cause);
  }
}

export const encodeText = (text) => new TextEncoder().encode(text);
