import { contains, overlaps } from '../boxes.js';
import { createBlockReader } from '../raster/blocks.js';
import { openCog } from '../raster/cog.js';
import { remember } from '../remember.js';
import { confirmedOffset, surroundingsOf } from './offset.js';
import { addBands, createReading } from './reading.js';

/** Items that hold the whole field come first, then the newest processing. */
const itemsOver = ({ bounds }, items) =>
  items
    .filter((item) => overlaps(item.bbox, bounds))
    .sort(
      (a, b) =>
        contains(b.bbox, bounds) - contains(a.bbox, bounds) ||
        b.baseline - a.baseline ||
        b.id.localeCompare(a.id),
    );

/** Gives a function that reads a field from one date's items, or gives null if none has data. */
export function openDay({ http, items, onProblem }) {
  const read = createBlockReader();

  async function openBand(item, band) {
    if (!item.urls[band]) throw new Error(`The item has no GeoTIFF for its ${band} band`);
    return openCog(http, item.urls[band], item.epsg);
  }

  const bandsOf = remember((item) =>
    Promise.all(['red', 'nir', 'classes'].map((band) => openBand(item, band))),
  );

  const offsetAt = remember(
    async ({ offset, image, square }) => confirmedOffset(offset.value, await read(image, square)),
    ({ image, square }) => `${square.left}/${square.top}/${image.url}`,
  );

  async function addItem(item, field, earlier) {
    const [image, nirImage, classImage] = await bandsOf(item);
    const footprint = earlier?.footprint ?? field.footprintOn(image);
    const [red, nir, classes] = await Promise.all([
      footprint.sample(image, read),
      footprint.sample(nirImage, read),
      footprint.sample(classImage, read, Uint8Array),
    ]);
    const offset = item.offset.isDoubtful
      ? await offsetAt({
          offset: item.offset,
          image,
          square: surroundingsOf(footprint.grid, image),
        })
      : item.offset.value;
    const reading = earlier ?? createReading(footprint);
    addBands(reading, { red, nir, classes, offset, isSample: item.isSample });
    return reading.missing < footprint.pixelCount ? reading : null;
  }

  return async function readField(field) {
    let reading = null;
    for (const item of itemsOver(field, items)) {
      try {
        reading = await addItem(item, field, reading);
      } catch (error) {
        onProblem({ error, fieldId: field.id, itemId: item.id, date: item.date });
      }
      if (reading?.missing === 0) break;
    }
    return reading;
  };
}
