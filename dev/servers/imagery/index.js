import path from 'node:path';
import express from 'express';
import { overlaps } from '../../../functions/src/imagery/boxes.js';
import { chipItems, readPlaces } from './chips.js';
import { generatedItems, serveGeneratedBand } from './generated.js';
import { searchHandler } from './stacItem.js';

/** A STAC catalogue with its COGs: real chips where the samples have some, generated elsewhere. */
export function imageryServer(samplesDir = process.env.SAMPLES_DIR) {
  const chipsDir = samplesDir && path.resolve(samplesDir, 'imagery');
  const places = chipsDir ? readPlaces(chipsDir) : [];

  function itemsOver(bbox, isInRange) {
    const real = places.filter((place) => overlaps(place.bbox_wgs84, bbox));
    if (!real.length) return generatedItems(bbox, isInRange);
    return real.flatMap((place) => chipItems(place, isInRange));
  }

  const router = express
    .Router()
    .post('/search', express.json(), searchHandler(itemsOver))
    .get('/generated/:epsg/:column/:row/:date/:cloud/:band.tif', serveGeneratedBand);
  return chipsDir ? router.use('/chips', express.static(chipsDir)) : router;
}
