export { CROP_IDS, cropColour, isCatalogueCrop } from './catalogue.js';
export { matchCrop } from './matchCrop.js';
export { cropName, cropShortName } from './names/index.js';
