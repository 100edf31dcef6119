import { codedError } from '../../codedError.js';
import { checkFileSize } from '../limits.js';
import { openArchive } from './archive.js';
import { readCsv } from './csv.js';
import { readGeoJson } from './geojson.js';
import { readKml } from './kml.js';
import { decodeText } from './text.js';
import { readWorkbook } from './xlsx.js';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_OFFICE = [0xd0, 0xcf, 0x11, 0xe0];
const SHAPEFILE = [0x00, 0x00, 0x27, 0x0a];
const KML_NAME = /\.kml$/i;

async function openZip(bytes, onProgress) {
  const archive = await openArchive(bytes);
  if (archive.has(/^xl\/workbook\.xml$/))
    return { sheets: await readWorkbook(archive, onProgress) };
  if (!archive.has(KML_NAME))
    throw codedError(archive.has(/\.shp$/i) ? 'shapefile' : 'unknown-format');
  const parts = Object.values(await archive.unpack(KML_NAME));
  const maps = [];
  for (const [done, part] of parts.entries())
    maps.push(
      await readKml(decodeText(part), (share) => onProgress((done + share) / parts.length)),
    );
  return { features: maps.flat() };
}

/** `{ sheets }` or `{ features }`. Mail and chat apps rename files, so the content counts first. */
export async function openFile(bytes, fileName, onProgress) {
  const startsWith = (signature) => signature.every((byte, i) => bytes[i] === byte);
  const isNamed = (...endings) => endings.includes(fileName.toLowerCase().split('.').pop());

  checkFileSize(bytes.length);
  if (!bytes.length) throw codedError('empty-file');
  if (startsWith(ZIP)) return openZip(bytes, onProgress);
  if (startsWith(OLD_OFFICE) || isNamed('xls')) throw codedError('old-excel');
  if (startsWith(SHAPEFILE) || isNamed('shp', 'shx', 'dbf', 'prj')) throw codedError('shapefile');
  if (isNamed('xlsx', 'zip')) throw codedError('damaged');

  const isSheet = isNamed('csv', 'tsv');
  const isText = isSheet || isNamed('txt', 'json', 'geojson', 'kml');
  const ifBinary = isNamed('kmz') ? 'damaged' : 'unknown-format';
  const text = decodeText(bytes, isText ? 'not-unicode' : ifBinary);
  const opening = isSheet ? '' : text.trimStart()[0];
  await onProgress(0.1);
  if (opening === '{' || isNamed('json', 'geojson')) return { features: await readGeoJson(text) };
  if (opening === '<' || isNamed('kml', 'kmz'))
    return { features: await readKml(text, onProgress) };
  return { sheets: [readCsv(text, fileName.replace(/\.\w+$/, ''))] };
}
