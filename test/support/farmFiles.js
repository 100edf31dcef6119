import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal-single-thread';
import { roundPoint } from '../../src/domain/fields/boundary.js';

const METRES_PER_DEGREE = 111195;
const [LON, LAT] = [14.4, 50];

/** The position so many metres east and north of a spot in Bohemia. */
export const at = (east, north) =>
  roundPoint([
    LON + east / (METRES_PER_DEGREE * Math.cos((LAT * Math.PI) / 180)),
    LAT + north / METRES_PER_DEGREE,
  ]);

/** A closed ring through corners given in metres. */
export const ring = (...corners) => [...corners, corners[0]].map((corner) => at(...corner));

export const square = (east = 0, north = 0, side = 100) =>
  ring([east, north], [east + side, north], [east + side, north + side], [east, north + side]);

export const polygon = (...coordinates) => ({ type: 'Polygon', coordinates });
export const feature = (properties, geometry) => ({ type: 'Feature', properties, geometry });

/** A one-hectare field for each set of properties, in a row. */
export const inARow = (...properties) =>
  properties.map((each, i) => feature(each, polygon(square(i * 200))));

export const geoJson = (features) =>
  Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));

export const kmlPolygon = (outline) =>
  `<Polygon><outerBoundaryIs><LinearRing><coordinates>${outline.join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon>`;

export const kml = (placemarks) =>
  Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>
    <kml xmlns="http://www.opengis.net/kml/2.2"><Document>
    ${placemarks.map((inner) => `<Placemark>${inner}</Placemark>`).join('\n')}
    </Document></kml>`);

/** A workbook of `{ sheetName: rows }`. */
export async function workbook(sheets) {
  const written = writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })));
  return new Uint8Array(await written.toArrayBuffer());
}

/** The zip with one part's text changed. */
export function withPart(zip, path, change) {
  const parts = unzipSync(zip);
  return zipSync({ ...parts, [path]: strToU8(change(strFromU8(parts[path]))) });
}
