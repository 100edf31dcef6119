// Rounding first keeps a point just west of Greenwich from reading "-0.00000".
const fiveDecimals = (degrees) => Number(degrees.toFixed(5)).toFixed(5);

/** With a decimal point in every language, as map apps and guidance terminals expect. */
export const coordinatesText = ({ lat, lon }, separator = ', ') =>
  [lat, lon].map(fiveDecimals).join(separator);

const mapLink = (note) =>
  `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(coordinatesText(note, ','))}`;

export function shareText(note, fieldName) {
  const place = [fieldName, coordinatesText(note)].filter(Boolean).join(', ');
  const summary = [place, note.title.trim()].filter(Boolean).join(' — ');
  return `${summary}\n${mapLink(note)}`;
}
