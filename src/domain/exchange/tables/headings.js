import { foldText } from '../../text.js';

// The app's languages, then words from the exports of neighbouring countries' farm programs.
const WORDS = {
  field: `field fields parcel parcels plot plots paddock block section
    pole pozemek pozemku hon honu blok bloku díl dílu dpb parcela parcely
    parcele parcelei tarla tarlaua solă solei câmp teren bloc
    поле полета полето нива нивата парцел парцела блок блока масив
    schlag feld parcelle perceel działka`,
  farm: 'farm holding estate site farma podnik středisko fermă ферма стопанство',
  name: 'name names label title název jméno nume numele denumire denumirea име наименование nom naam nazwa nombre bezeichnung',
  number: 'id no nr number num code ref číslo kód număr cod номер код',
  crop: `crop crops cropping plodina plodiny cultură culturi culturii култура култури културата
    culture cult kultur frucht fruchtart gewas uprawa cultivo`,
  use: 'use landuse species commodity',
  year: `year years yr y season seasons rok roky sezóna ročník
    an anul ani sezon sezonul campania година години г сезон jahr année campagne jaar`,
  harvest: `harvest harvested h sklizeň sklizně recoltă recoltei recoltare recoltării
    реколта реколтата прибиране жътва ernte erntejahr récolte`,
  sowing: `sown sowing drilled drilling planted planting autumn
    setí výsevu podzim semănat semănatului toamnă сеитба засяване есен`,
  plan: 'plan planned proposed návrh planificat propus план',
  filler: `x of the main type actual hlavní hospodářský půdní půdního skutečnost
    de agricol principală realizat на за стопанска основна отчет`,
  relative: `previous prev last next pre preceding předplodina premergătoare anterioară
    предходна предшественик`,
  cover:
    'cover catch manure meziplodina meziplodiny secundară acoperire междинна междинни покривна',
  date: 'date printed updated datum vytištěno data дата',
  aside: `yield yields variety varieties area areas ha acres notes note comment comments
    výnos výnosy odrůda odrůdy výměra poznámka poznámky soi soiuri suprafață producție observații
    добив добиви сорт сортове площ дка бележки забележка`,
  total: `total totals subtotal sum celkem součet mezisoučet suma totalul общо всичко сума`,
};
const BESIDE_THE_CROP = ['aside', 'date', 'cover', 'relative'];
const SHORTEST_STEM = 4;
export const LONGEST_HEADING = 80;

const kindByWord = new Map(
  Object.entries(WORDS).flatMap(([kind, words]) =>
    foldText(words)
      .split(' ')
      .map((word) => [word, kind]),
  ),
);

/** Programs run two words together, as in FIELDNAME. */
function kindsOf(word) {
  if (kindByWord.has(word)) return [kindByWord.get(word)];
  for (let cut = SHORTEST_STEM; cut < word.length - 1; cut++) {
    const kinds = [word.slice(0, cut), word.slice(cut)].map((part) => kindByWord.get(part));
    if (kinds.every(Boolean)) return kinds;
  }
  return ['other'];
}

/** What each word of a heading is about: a key of WORDS, or `other`. */
export function kindsIn(heading = '') {
  if (heading.length > LONGEST_HEADING) return ['other'];
  const words = foldText(heading.replace(/([a-z])([A-Z][a-z])/g, '$1 $2')).match(/\p{L}+|\d+/gu);
  return words?.flatMap(kindsOf) ?? [];
}

export const anyOf = (kinds, ...sought) => kinds.some((kind) => sought.includes(kind));
export const onlyOf = (kinds, ...allowed) =>
  kinds.every((kind) => kind === 'filler' || kind === 'plan' || allowed.includes(kind));

/** Gives a test for headings with a word of one kind, and no others but its companions. */
const about =
  (kind, ...companions) =>
  (heading) => {
    const kinds = kindsIn(heading);
    return kinds.includes(kind) && onlyOf(kinds, kind, ...companions);
  };

export const isCropHeading = about('crop', 'name');
export const isFarmHeading = about('farm', 'name', 'number');
export const isCoverHeading = about('cover', 'crop');
export const isAsideHeading = about('aside', 'crop');
export const isHarvestDateHeading = about('harvest', 'date');
export const isTotalLabel = (text) => kindsIn(text).includes('total');

/** How surely a column holds harvest years, from 0 to 2. */
export function yearRank(heading) {
  const kinds = kindsIn(heading);
  if (!onlyOf(kinds, 'year', 'harvest', 'crop', 'field')) return 0;
  return kinds.includes('harvest') ? 2 : Number(kinds.includes('year'));
}

/** How surely a column holds the season's crop, from 0 to 3. */
export function cropRank(heading) {
  const kinds = kindsIn(heading);
  if (!anyOf(kinds, 'crop', 'use') || anyOf(kinds, 'field', ...BESIDE_THE_CROP)) return 0;
  if (anyOf(kinds, 'number', 'year', 'use')) return 1;
  return onlyOf(kinds, 'crop', 'name') && !kinds.includes('plan') ? 3 : 2;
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
  if (anyOf(kinds, 'crop', 'use', ...BESIDE_THE_CROP) || isFarmHeading(heading))
    return NAME_RANK.none;
  if (!field && !name) return number ? NAME_RANK.code : NAME_RANK.none;
  if (anyOf(kinds, 'other', 'sowing'))
    return field && name ? NAME_RANK.nameLike : NAME_RANK.fieldLike;
  if (name) return field ? NAME_RANK.fieldName : NAME_RANK.name;
  return number ? NAME_RANK.fieldCode : NAME_RANK.field;
}

export const isNameHeading = (heading) => nameRank(heading) >= NAME_RANK.fieldCode;
