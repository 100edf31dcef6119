import { LIMITS } from '@fieldturn/contract';
import { foldText } from '../../text.js';

// The app's languages, then words from the exports of neighbouring countries' farm programs.
const WORDS = {
  field: `field fields parcel parcels plot plots paddock block section
    pole pozemek pozemku hon honu blok bloku díl dílu dpb parcela parcely
    parcele parcelei tarla tarlaua solă solei câmp teren bloc
    поле полета полето нива нивата парцел парцела блок блока масив
    schlag feld parcelle perceel działka fieldname fieldid fieldno schlagname`,
  name: 'name names label title název jméno nume numele denumire denumirea име наименование nom naam nazwa nombre bezeichnung',
  number: 'id no nr number num code ref číslo kód număr cod номер код',
  crop: `crop crops cropping plodina plodiny cultură culturi culturii култура култури културата
    culture cult kultur frucht fruchtart gewas uprawa cultivo cropname croptype`,
  year: `year years yr y season seasons harvest rok roky sezóna sklizeň sklizně ročník
    an anul ani sezon sezonul recoltă recoltei campania година години г сезон реколта
    jahr erntejahr année campagne jaar`,
  filler: `x of the main type plan planned actual hlavní hospodářský půdní půdního
    de agricol principală на за стопанска основна план`,
  aside: `previous prev last next pre cover catch yield variety area ha date notes note
    předplodina meziplodina výnos odrůda výměra datum poznámka
    premergătoare anterioară secundară soi suprafață producție data
    предходна междинна добив сорт площ дата`,
  total: `total totals subtotal sum celkem součet mezisoučet suma totalul общо всичко сума`,
};
const LONGEST_HEADING = 80;

const kindByWord = new Map(
  Object.entries(WORDS).flatMap(([kind, words]) =>
    foldText(words)
      .split(' ')
      .map((word) => [word, kind]),
  ),
);

/** What each word of a heading is about: a key of WORDS, or `other`. */
function kindsIn(heading) {
  if (heading.length > LONGEST_HEADING) return ['other'];
  const words = foldText(heading.replace(/([a-z])([A-Z][a-z])/g, '$1 $2')).match(/\p{L}+|\d+/gu);
  const whole = kindByWord.get(words?.join(''));
  return whole ? [whole] : (words ?? []).map((word) => kindByWord.get(word) ?? 'other');
}

const onlyOf = (kinds, ...allowed) =>
  kinds.every((kind) => kind === 'filler' || allowed.includes(kind));

export function isYearHeading(heading) {
  const kinds = kindsIn(heading);
  return kinds.includes('year') && onlyOf(kinds, 'year', 'crop', 'field');
}

/** How surely a column holds the season's crop, from 0 to 3. */
export function cropRank(heading) {
  const kinds = kindsIn(heading);
  if (!kinds.includes('crop') || kinds.includes('aside') || kinds.includes('field')) return 0;
  if (onlyOf(kinds, 'crop', 'name')) return 3;
  return kinds.includes('number') || kinds.includes('year') ? 1 : 2;
}

export const NAME_RANK = {
  none: 0,
  code: 1,
  fieldLike: 2,
  fieldCode: 3,
  nameLike: 4,
  field: 5,
  name: 6,
  fieldName: 7,
};

/** How surely a column holds the fields' names. */
export function nameRank(heading) {
  const kinds = kindsIn(heading);
  const [field, name, number] = ['field', 'name', 'number'].map((kind) => kinds.includes(kind));
  if (kinds.includes('crop') || kinds.includes('aside')) return NAME_RANK.none;
  if (!field && !name) return number ? NAME_RANK.code : NAME_RANK.none;
  if (kinds.includes('other')) return field && name ? NAME_RANK.nameLike : NAME_RANK.fieldLike;
  if (name) return field ? NAME_RANK.fieldName : NAME_RANK.name;
  return number ? NAME_RANK.fieldCode : NAME_RANK.field;
}

export const isNameHeading = (heading) => nameRank(heading) >= NAME_RANK.fieldCode;
export const isTotalLabel = (text) => kindsIn(text).includes('total');

const SEASON = /^(\D*)(\d{4}|\d\d(?=\/))(?: ?[-–—/_] ?(\d{4}|\d\d)|[.,]0+)?(\D*)$/;

/** The one season that a text mentions, and what its other words are about. `2024/25` is 2025. */
function mentionIn(text) {
  const match = text.length <= LONGEST_HEADING && SEASON.exec(text);
  if (!match) return null;
  const [, before, first, second, after] = match;
  const year = Number(first.padStart(4, '20')) + (second ? 1 : 0);
  const isWhole = second ? String(year).endsWith(second) : first.length === 4;
  if (!isWhole || year < LIMITS.firstYear || year > LIMITS.lastYear) return null;
  return { year, kinds: before || after ? kindsIn(`${before} ${after}`) : [] };
}

/** The season of `2025`, `2024/25`, `Y2025` or `crop_2025`, but not of `Yield 2025`. */
export function seasonOf(text = '') {
  const mention = mentionIn(text);
  return mention && onlyOf(mention.kinds, 'year', 'crop') ? mention.year : null;
}

/** The season of a text that may have words which the app does not know, such as `LU_2025`. */
export function seasonMentioned(text) {
  const mention = mentionIn(text);
  return mention && !mention.kinds.includes('aside') ? mention.year : null;
}
