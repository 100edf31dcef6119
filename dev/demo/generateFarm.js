import { randomLcg } from 'd3-random';
import { v5 } from 'uuid';
import { areaHaOf } from '../../src/domain/fields/boundary.js';
import { yearOf } from '../../src/domain/seasons/index.js';
import { generateParcels } from './parcels.js';

/** Open arable land in the Elbe lowland. */
export const DEMO_CENTRE = [15.12, 50.21];

const NAMES = [
  'Long Acre',
  'Mill Field',
  'Church Piece',
  'Brook Side',
  'Top Field',
  'Old Orchard',
  'Pond Close',
  'Windmill Hill',
  'Stony Ground',
  'Lime Kiln',
  'Far Meadow',
  'Home Field',
  'Railway',
  'Poplars',
  'Sand Pit',
  'Crossroads',
  'Barn Close',
  'North Slope',
  'Wood End',
  'Spring Head',
];

const ROTATIONS = [
  ['winter-rape', 'winter-wheat', 'grain-maize', 'spring-barley', 'winter-wheat'],
  ['winter-rape', 'winter-wheat', 'pea', 'winter-wheat', 'winter-barley'],
  ['sugar-beet', 'spring-barley', 'silage-maize', 'winter-wheat'],
  ['winter-rape', 'winter-wheat', 'winter-wheat', 'winter-barley'],
];

function nameAt(i) {
  const round = Math.floor(i / NAMES.length);
  return round ? `${NAMES[i % NAMES.length]} ${round + 1}` : NAMES[i];
}

/** A believable farm, the same for the same seed, whose last season is today's. */
export function generateFarm({
  today,
  fieldCount = 25,
  seasonCount = 8,
  seed = 1,
  centre = DEMO_CENTRE,
}) {
  const random = randomLcg(seed);
  const fields = generateParcels({ count: fieldCount, centre, random }).map((boundary, i) => ({
    id: v5(`demo/${seed}/${i}`, v5.URL),
    name: nameAt(i),
    boundary,
    areaHa: areaHaOf(boundary),
  }));

  const seasons = fields.flatMap((field) => {
    const rotation = field.name.includes('Meadow')
      ? ['permanent-grass']
      : ROTATIONS[Math.floor(random() * ROTATIONS.length)];
    const start = Math.floor(random() * rotation.length);
    return Array.from({ length: seasonCount }, (_, i) => {
      const crop = rotation[(start + i) % rotation.length];
      const inGround = /^(winter|permanent)/.test(crop) || today.slice(5) > '05-01';
      return {
        fieldId: field.id,
        year: yearOf(today) - seasonCount + 1 + i,
        crop,
        isPlan: !inGround,
      };
    });
  });

  return { fields, seasons };
}
