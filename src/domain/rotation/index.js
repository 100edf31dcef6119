export { matchCrop } from '../crops/index.js';
export { checkField, checkRotation, findingsIfGrown } from './check.js';
export { planRotation } from './planner/index.js';
export { outlinePlan } from './planner/targets.js';
export { cropRule, isAutumnSown, staysInPlace } from './rules/profile.js';
export { continueSequence } from './sequence.js';
export { suggestCrops } from './suggestions/index.js';
export { reasonsForCell } from './suggestions/reasons.js';
export { summariseSeason } from './summary.js';
