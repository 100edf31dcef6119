import { foldText, searchBy, tidyText } from '../text.js';
import { matchCrop } from './matchCrop.js';

/**
 * The crops that typed text finds. `named` is the crop that it names outright; with none,
 * `ownText` is the text as it would be kept.
 */
export function searchCrops(crops, query, nameOf) {
  const text = tidyText(query);
  if (!text) return { found: crops };
  const named = matchCrop(text) ?? crops.find((crop) => foldText(crop) === foldText(text));
  const found = searchBy(crops, text, nameOf).filter((crop) => crop !== named);
  return named ? { found: [named, ...found], named } : { found, ownText: text };
}
