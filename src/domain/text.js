/** Collapses runs of white space and trims. */
export const tidyText = (text) => text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Text as it is compared: without case, accents or stray spaces. */
export const foldText = (text) =>
  tidyText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The items whose text holds every word of the query. */
export function searchBy(items, query, textOf) {
  const words = foldText(query).split(' ').filter(Boolean);
  if (!words.length) return items;
  return items.filter((item) => {
    const text = foldText(textOf(item));
    return words.every((word) => text.includes(word));
  });
}
