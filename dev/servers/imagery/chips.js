import fs from 'node:fs';
import path from 'node:path';
import dayjs from 'dayjs';
import { stacItem } from './stacItem.js';

/** The places in a folder of real Sentinel-2 chips, each as its meta.json describes it. */
export const readPlaces = (folder) =>
  fs
    .readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => ({
      ...JSON.parse(fs.readFileSync(path.join(folder, name, 'meta.json'))),
      name,
    }));

function itemsOf(place, yearsOn, isInRange) {
  return Object.entries(place.dates).flatMap(([taken, { boa_offset_in_dn: hasOffset }]) => {
    const date = dayjs(taken).add(yearsOn, 'year').format('YYYY-MM-DD');
    if (!isInRange(date)) return [];
    const folder = `chips/${place.name}/${taken}`;
    return stacItem({
      id: `${place.name}_${date}`,
      date,
      bbox: place.bbox_wgs84,
      hrefs: { red: `${folder}/B04.tif`, nir: `${folder}/B08.tif`, scl: `${folder}/SCL.tif` },
      properties: {
        's2:processing_baseline': hasOffset ? '05.00' : '02.12',
        keywords: yearsOn ? ['sample'] : [],
      },
    });
  });
}

/**
 * A place's items. The app asks only for the last year, so where no true date is in range, the
 * dates are moved on by whole years and the items are labelled as samples.
 */
export function chipItems(place, isInRange) {
  const asTaken = itemsOf(place, 0, isInRange);
  const age = dayjs().diff(Object.keys(place.dates).sort().at(-1), 'year');
  return asTaken.length ? asTaken : itemsOf(place, age, isInRange);
}
