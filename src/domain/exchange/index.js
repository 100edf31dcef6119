export { matchFields } from './import/matchFields.js';
export { NO_CHOICES, planImport } from './import/planImport.js';
export { FILE_LIMITS, checkFileSize } from './limits.js';
export { withDistinctNames } from './names.js';
export { readFarmFile } from './readFarmFile.js';
