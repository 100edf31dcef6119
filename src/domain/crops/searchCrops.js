import { foldText, searchBy, tidyText } from '../text.js';
import { likelyCrops, matchCrop } from './matchCrop.js';

const MOST_RELATED = 3;

/**
 * The crops that typed text finds. `named` is the crop that it names outright; with none,
 * `ownText` is the text as it would be kept, and `related` are a few crops that it may mean.
 */
export function searchCrops(crops, query, nameOf) {
  const text = tidyText(query);
  if (!text) return { found: crops };
  const named = matchCrop(text) ?? crops.find((crop) => foldText(crop) === foldText(text));
  const found = searchBy(crops, text, nameOf).filter((crop) => crop !== named);
  if (named) return { found: [named, ...found], named };
  const related = found.length ? [] : likelyCrops(text).slice(0, MOST_RELATED);
  return { found, related, ownText: text };
}
