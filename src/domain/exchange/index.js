export { matchFields } from './incoming/matchFields.js';
export { NO_CHOICES, planImport } from './incoming/planImport.js';
export { FILE_LIMITS, checkFileSize } from './limits.js';
export { withDistinctNames } from './names.js';
export { toGeoJson } from './outgoing/boundaries.js';
export { toPrintPage } from './outgoing/printPage.js';
export { buildReport } from './outgoing/report.js';
export { toCsv, toXlsx } from './outgoing/sheets.js';
export { readFarmFile } from './readFarmFile.js';
