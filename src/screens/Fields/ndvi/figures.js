const UNKNOWN = '–';

export const ndviText = (format, ndvi) =>
  Number.isFinite(ndvi) ? format.number(ndvi, 2) : UNKNOWN;

export const zoneAreaText = (format, ha) => (Number.isFinite(ha) ? format.area(ha, 2) : UNKNOWN);

/** A change with its sign, by one of the functions above. */
export const changeText = (format, change, textOf) =>
  change ? `${change > 0 ? '+' : '−'}${textOf(format, Math.abs(change))}` : textOf(format, change);
