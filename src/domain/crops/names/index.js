import { isCatalogueCrop } from '../catalogue.js';
import bg from './bg.js';
import cs from './cs.js';
import en from './en.js';
import ro from './ro.js';

export const CROP_NAMES = { en, bg, cs, ro };

export const cropName = (crop, language) =>
  isCatalogueCrop(crop) ? CROP_NAMES[language][crop].name : crop;

export const cropShortName = (crop, language) =>
  isCatalogueCrop(crop) ? CROP_NAMES[language][crop].short : [...crop].slice(0, 3).join('');
