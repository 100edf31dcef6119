export { matchCrop } from '../crops/index.js';
export { checkField, checkRotation, findingsIfGrown } from './check.js';
export { cropRule } from './rules/profile.js';
export { continueSequence } from './sequence.js';
export { suggestCrops } from './suggestions/index.js';
export { summariseSeason } from './summary.js';
