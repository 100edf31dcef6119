import { DISEASES } from './diseases.js';
import { AUTUMN_SOWN, SPECIES, cropsOf } from './species.js';

const NO_RULES = {
  crop: null,
  like: null,
  species: null,
  breakYears: 0,
  idealBreak: 0,
  maxRun: null,
  hasOwnBreak: false,
  hasOwnRun: false,
  stand: null,
  stays: false,
  isCereal: false,
  isAutumnSown: false,
  risks: [],
  hostYears: 0,
};

const CATALOGUE = new Map(
  Object.entries(SPECIES).flatMap(([species, { crops, ...facts }]) =>
    cropsOf(species).map((crop) => [
      crop,
      {
        ...NO_RULES,
        crop,
        like: crop,
        species,
        idealBreak: facts.breakYears,
        isAutumnSown: AUTUMN_SOWN.has(crop),
        risks: DISEASES.filter(({ to }) => to.includes(species)),
        hostYears: Math.max(
          0,
          ...DISEASES.filter(({ from }) => from.includes(species)).map(
            ({ breakYears }) => breakYears,
          ),
        ),
        ...facts,
      },
    ]),
  ),
);

/** Looks up a key that may be users' own text. */
export const entryOf = (map, key) => (map && Object.hasOwn(map, key) ? map[key] : undefined);

/** All that the rules know of a crop, with the user's changes. Text with no rules has no species. */
export function profileOf(crop, preferences) {
  const profile = CATALOGUE.get(crop) ?? ownProfile(crop, entryOf(preferences?.ownCrops, crop));
  const changed = profile.species && entryOf(preferences?.cropRules, profile.species);
  if (!changed) return profile;
  const breakYears = changed.breakYears ?? profile.breakYears;
  const maxRun = changed.maxRun ?? profile.maxRun;
  return {
    ...profile,
    breakYears,
    idealBreak: breakYears === profile.breakYears ? profile.idealBreak : breakYears,
    maxRun,
    hasOwnBreak: breakYears !== profile.breakYears,
    hasOwnRun: maxRun !== profile.maxRun,
  };
}

function ownProfile(crop, behaviour) {
  const model = CATALOGUE.get(behaviour?.like);
  return model ? { ...model, crop } : { ...NO_RULES, crop, stays: Boolean(behaviour?.stays) };
}

/** The values that the user may change, or null. A `maxRun` of null is no limit. */
export function cropRule(crop, preferences) {
  const { species, breakYears, maxRun } = profileOf(crop, preferences);
  if (!species) return null;
  const defaults = { breakYears: SPECIES[species].breakYears, maxRun: SPECIES[species].maxRun };
  return { species, breakYears, maxRun, defaults };
}

export const ruledOutOn = (fieldId, preferences) => entryOf(preferences?.ruledOut, fieldId) ?? [];

/** Whether the rules know the crop and it takes its turn with others. */
export const isRotated = ({ species, stays }) => Boolean(species) && !stays;

export const isAutumnSown = (crop, preferences) => profileOf(crop, preferences).isAutumnSown;

export const staysInPlace = (crop, preferences) => profileOf(crop, preferences).stays;
