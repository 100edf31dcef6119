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

async function openZip(bytes) {
  const archive = await openArchive(bytes);
  if (archive.has(/^xl\/workbook\.xml$/)) return { sheets: await readWorkbook(archive) };
  if (!archive.has(KML_NAME))
    throw codedError(archive.has(/\.shp$/i) ? 'shapefile' : 'unknown-format');
  const documents = Object.values(await archive.unpack(KML_NAME)).map((part) => decodeText(part));
  return { features: (await Promise.all(documents.map(readKml))).flat() };
}

/** `{ sheets }` or `{ features }`. Mail and chat apps rename files, so the content counts first. */
export async function openFile(bytes, fileName) {
  const startsWith = (signature) => signature.every((byte, i) => bytes[i] === byte);
  const isNamed = (...endings) => endings.includes(fileName.toLowerCase().split('.').pop());

  checkFileSize(bytes.length);
  if (!bytes.length) throw codedError('empty-file');
  if (startsWith(ZIP)) return openZip(bytes);
  if (startsWith(OLD_OFFICE) || isNamed('xls')) throw codedError('old-excel');
  if (startsWith(SHAPEFILE) || isNamed('shp', 'shx', 'dbf', 'prj')) throw codedError('shapefile');
  if (isNamed('xlsx', 'zip')) throw codedError('damaged');

  const isSheet = isNamed('csv', 'tsv');
  const isText = isSheet || isNamed('txt', 'json', 'geojson', 'kml');
  const ifBinary = isNamed('kmz') ? 'damaged' : 'unknown-format';
  const text = decodeText(bytes, isText ? 'not-unicode' : ifBinary);
  const opening = isSheet ? '' : text.trimStart()[0];
  if (opening === '{' || isNamed('json', 'geojson')) return { features: await readGeoJson(text) };
  if (opening === '<' || isNamed('kml', 'kmz')) return { features: await readKml(text) };
  return { sheets: [readCsv(text, fileName.replace(/\.\w+$/, ''))] };
}
