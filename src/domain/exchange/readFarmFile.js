import { openFile } from './formats/openFile.js';
import { readFeatures } from './shapes/readFeatures.js';
import { readSheets } from './tables/readSheets.js';

const OPENING_SHARE = 0.6;

/**
 * Reads a sheet of crops or a map of boundaries, or throws an error with a `code`. It gives:
 *   fields       [{ name, boundary?, crops: { [year]: catalogue id or text }, sharedName? }]
 *   skipped      [{ name, reason }], with the row, year or crop where there is one
 *   repaired     the names of the fields whose boundary was mended
 *   nameColumns  the columns that could name the fields, led by the one that did
 *
 * `nameColumn` is the id of another of those, and `unnamed` the word for a boundary with no name.
 * `onProgress` gets the share done and is awaited, so that a screen can draw or give up.
 */
export async function readFarmFile(
  bytes,
  fileName = '',
  { nameColumn, unnamed = 'Unnamed', onProgress } = {},
) {
  const { sheets, features } = await openFile(
    ArrayBuffer.isView(bytes) ? bytes : new Uint8Array(bytes),
    fileName,
    (share) => onProgress?.(share * OPENING_SHARE),
  );
  const options = {
    nameColumn,
    unnamed,
    onProgress: (share) => onProgress?.(OPENING_SHARE + share * (1 - OPENING_SHARE)),
  };
  return sheets ? readSheets(sheets, options) : readFeatures(features, options);
}
