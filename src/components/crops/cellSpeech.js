import { i18n } from '../../locales/index.js';

/** A cell's crop and state, as a screen reader says them. */
export function cellSpeech({ crop, planned, warning }, format) {
  // A direct look-up: this runs for each cell that scrolls into view.
  const words = i18n.getResource(format.language, 'translation', 'crops.speech');
  if (!crop) return words.empty;
  return [format.crop(crop), planned ? words.plan : words.sown, warning && words.warning]
    .filter(Boolean)
    .join(', ');
}
