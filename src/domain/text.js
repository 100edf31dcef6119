/** Collapses runs of white space and trims. */
export const tidyText = (text) => text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Text as it is compared: without case, accents or stray spaces. */
export const foldText = (text) =>
  tidyText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
