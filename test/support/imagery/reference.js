import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

// The reference's own rounding, and no more.
const COLUMNS = [
  ['cloudPct', 'cloud_pct', 0.011],
  ['meanNdvi', 'mean', 0.00011],
  ['minNdvi', 'min', 0.00011],
  ['maxNdvi', 'max', 0.00011],
  ['problemAreaHa', 'zones_ha', 0.001],
  ['zoneCount', 'zones', 0],
];

/** Every way in which scenes differ from the CSV that the GDAL reference prints, as sentences. */
export function disagreements(scenes, csv) {
  const { data } = Papa.parse(csv, { header: true, dynamicTyping: true, skipEmptyLines: true });
  const rows = new Map(data.map((row) => [`${row.field} ${row.date}`, row]));
  const found = scenes.flatMap((scene) => {
    const name = `${scene.fieldId} ${scene.date}`;
    const row = rows.get(name);
    if (!rows.delete(name)) return `${name} is not in the reference`;
    const ours = { ...scene, zoneCount: scene.problemZones.coordinates.length };
    return COLUMNS.filter(([key, column, tolerance]) =>
      row[column] === null || ours[key] === null
        ? row[column] !== ours[key]
        : !(Math.abs(ours[key] - row[column]) <= tolerance),
    ).map(([key, column]) => `${name} has ${key} ${ours[key]}, not ${row[column]}`);
  });
  return [...found, ...[...rows.keys()].map((name) => `${name} is missing`)];
}

/** The fields in a place's folder, as `computeScenes` takes them. */
export function readFields(place) {
  const { features } = JSON.parse(readFileSync(path.join(place, 'fields.geojson')));
  return features.map(({ properties, geometry }) => ({ id: properties.id, boundary: geometry }));
}
