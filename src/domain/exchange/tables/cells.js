import { LIMITS } from '@fieldturn/contract';
import { matchCrop } from '../../crops/matchCrop.js';
import { tidyText } from '../../text.js';

const PLAIN_WORDS = /^[!-~]+( [!-~]+){0,8}$/;
const INVISIBLE = /[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\u200e\u200f\u2060\ufffe\uffff]/g;
const PLACEHOLDER = /^([-–—_.?]+|0|#?n\/a|na|nan|null|#(ref|value|name|div\/0)[!?])$/i;
const QUANTITY = /^[-+]?\d[\d .,]*(%|ha|ac|t|t\/ha|ха|дка)?$/i;

/** Any value of a cell or a property, as tidy text. */
export function cellText(value) {
  if (typeof value === 'string')
    return !value || PLAIN_WORDS.test(value) ? value : tidyText(value.replace(INVISIBLE, ''));
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return typeof value === 'number' ? String(value) : '';
}

/** Cuts a text to a length, never in the middle of a surrogate pair. */
export const clipText = (text, length) =>
  text.length <= length ? text : `${text.slice(0, length - 1).replace(/[\s\ud800-\udbff]$/, '')}…`;

export const isQuantity = (text) => QUANTITY.test(text);

/** False for an empty cell, and for what people and programs write in one. */
export const saysSomething = (text) => !!text && !PLACEHOLDER.test(text);

const looksLikeNoCrop = (text) =>
  [PLACEHOLDER, QUANTITY].some((pattern) => pattern.test(text.replace(/^'+/, '')));

/** Marks a crop that the user did call "?" or "12", so that it is read back. */
export const cropCell = (text) => (looksLikeNoCrop(text) ? `'${text}` : text);

/** Gives a function from a cell's text to its crop, which matches each distinct text once. */
export function createCropReader() {
  const crops = new Map();
  return (text) => {
    if (!crops.has(text))
      crops.set(
        text,
        text[0] === "'" && looksLikeNoCrop(text)
          ? text.slice(1)
          : (matchCrop(text) ?? clipText(text, LIMITS.cropText)),
      );
    return crops.get(text);
  };
}
