import { foldText } from '../text.js';
import { CROP_IDS } from './catalogue.js';
import { CROP_NAMES } from './names/index.js';

const cropByName = new Map(
  CROP_IDS.flatMap((id) =>
    [id, ...Object.values(CROP_NAMES).map((names) => names[id].name)].map((name) => [
      foldText(name),
      id,
    ]),
  ),
);

/** The catalogue id that the text names in any app language, or null. */
export const matchCrop = (text) => cropByName.get(foldText(text)) ?? null;
