// How farmers and subsidy registers name the catalogue's crops, in all four languages.
// Model-labelled. Case, accents, punctuation and word order do not count.

const WINTER = 'winter|autumn|w|ozimá|ozimý|ozimé|ozim|oz|zimní|toamnă|зимна|зимен|зимно|есенна';
const SPRING = 'spring|spr|jarní|jar|primăvară|пролетна|пролетен|пролетно';
const WHEAT = 'wheat|pšenice|pš|grâu|пшеница';
const BARLEY = 'barley|ječmen|ječ|orz|orzoaică|ечемик';
const RAPE = 'rape|rapeseed|osr|řepka|rapiță|рапица';
const MAIZE = 'maize|corn|kukuřice|porumb|царевица';
const BEET = 'beet|beets|řepa|sfeclă|цвекло';
const BEAN = 'bean|beans';
const GRAIN = 'grain|zrno|zrnová|zrnový|boabe|зърно';
const FODDER = 'fodder|forage|krmná|krmný|furajer|furajeră|фуражен|фуражно|кръмно';
const OIL = 'oil|oilseed|olejná|olejný|olejka|ulei|маслодаен|маслодайна';
const FIBRE = 'fibre|fiber|přadný|fibră|влакнодаен';
const GARDEN = 'garden|green|dry|dried|zahradní|grădină|зелен|зелена|градински';
const FIELD = 'field|polní|rolní|câmp|полски';

const WHEAT_KINDS = 'soft|bread|milling|feed|1st|2nd|first|second|potravinářská|krmná|мека';
const BARLEY_KINDS = 'malting|feed|sladovnický|krmný|dvouřadý|víceřadý|bere|пивоварен|фуражен';

/** Words that never make a name another crop's. */
export const NEUTRAL_WORDS = [
  'for|common|seed|early|late|hybrid|organic',
  'na|setá|setý|seté|obecná|obecný|jinde|neuvedená|neuvedený|osivo|semeno|rané|pozdní|bio',
  'de|pentru|comun|sămânță|certificată|lot|semincer|hibrid|soi|semi|timpuriu|tardiv|consum',
  'за|семена|обикновена|обикновен|био',
].join('|');

// For a crop that is one catalogue entry whenever it is sown and whatever it is grown for.
const ANY_FORM = `${WINTER}|${SPRING}|${GRAIN}|${FODDER}|energetic|energetică|energetické`;
const inAnyForm = (names, ...kinds) => ({ names, kinds: [ANY_FORM, ...kinds].join('|') });

/**
 * For each crop, `names` beside the catalogue's own, where `a|b c` stands for "a c" and "b c", and
 * `kinds`, the words that may accompany a name. A text with any other word is not that crop.
 */
export const DECLARED_NAMES = {
  'winter-wheat': { names: [`${WINTER} ${WHEAT}`], kinds: WHEAT_KINDS },
  'spring-wheat': { names: [`${SPRING}|s ${WHEAT}`], kinds: WHEAT_KINDS },
  spelt: inAnyForm(['spelta'], WHEAT, 'alac'),
  'durum-wheat': inAnyForm(['durum'], WHEAT),
  'winter-barley': { names: [`${WINTER} ${BARLEY}`], kinds: BARLEY_KINDS },
  'spring-barley': { names: [`${SPRING}|s ${BARLEY}`], kinds: BARLEY_KINDS },
  rye: inAnyForm([]),
  triticale: inAnyForm([]),
  oats: inAnyForm(['oat'], 'naked|milling|nahý|pluchatý'),
  // The Romanian register calls grain maize just "porumb".
  'grain-maize': { names: [`${MAIZE} ${GRAIN}`, 'porumb'] },
  'silage-maize': {
    names: [`${MAIZE} silage|forage|fodder|siláž|silážní|siloz|силаж|силажна`],
  },
  sorghum: inAnyForm([], 'cukrový|zaharat'),
  millet: inAnyForm([], 'proso'),
  rice: inAnyForm([]),
  'grass-ley': {
    names: [
      'ley|leys',
      'temporary|rotational grass|grassland',
      'dočasný travní porost',
      'trávy orné půdě',
      'изкуствени ливади житни',
    ],
  },
  buckwheat: inAnyForm([]),
  // The catalogue calls the winter form just "Oilseed rape".
  'winter-rape': { names: [`${RAPE}|wosr`, 'winter canola'], kinds: `${WINTER}|${OIL}` },
  'spring-rape': { names: [`${SPRING}|s ${RAPE}|canola`, 'sosr'], kinds: OIL },
  mustard: inAnyForm([], 'white|brown|bílá|hnědá|černá|sareptská|alb|бял'),
  camelina: inAnyForm([]),
  cabbage: {
    names: ['cabbages'],
    kinds: 'white|red|hlávkové|bílé|červené|albă|главесто',
  },
  sunflower: inAnyForm(['sunflowers', 'fl soarelui'], OIL, 'roční'),
  linseed: inAnyForm(['flax|flaxseed'], OIL, FIBRE),
  poppy: inAnyForm(['poppies']),
  hemp: inAnyForm([], OIL, FIBRE, 'industrial|technické'),
  pea: inAnyForm(['peas|peluška'], FIELD, GARDEN, 'vining|combining|hrách|cukrový|dřeňový'),
  'faba-bean': inAnyForm([`faba|fava|field|broad|winter|spring ${BEAN}`], FIELD, GARDEN),
  lupin: inAnyForm(['lupins|lupine'], 'white|blue|yellow|bílá|modrá|žlutá|úzkolistá|alb'),
  soybean: inAnyForm(['soy|soya|soybeans|soyabean|soyabeans'], BEAN, 'luštinatá'),
  lentil: inAnyForm(['lentils'], 'jedlá'),
  chickpea: inAnyForm(['chickpeas', 'chick pea|peas'], 'beraní'),
  'common-bean': {
    names: [`common|french|kidney|navy|haricot ${BEAN}`, 'fazole'],
    kinds: `${GARDEN}|${GRAIN}|polní|keříčkový|pnoucí|păstăi|industrializare|полски`,
  },
  vetch: inAnyForm(['vetches'], 'hairy|huňatá|panonská'),
  lucerne: inAnyForm(['alfalfa'], 'lucerne|proměnlivá'),
  'red-clover': inAnyForm(['jetel červený']),
  sainfoin: inAnyForm([], 'ligrus'),
  'sugar-beet': {
    names: [`sugar ${BEET}`, 'sugarbeet|sugarbeets|cukrovka'],
    kinds: `${BEET}|energetică`,
  },
  'fodder-beet': { names: [`${FODDER} ${BEET}`], kinds: 'energetică' },
  potato: {
    names: ['potatoes|brambor|cartofi|картоф'],
    kinds: 'ware|maincrop|starch|konzumní|průmyslové|sadbové|timpurii|târzii|toamnă|alte|culturi',
  },
  tobacco: { kinds: 'virginský' },
  // Spring onions, and the Czech "cibule zimní", are other plants.
  onion: { names: ['onions'], kinds: 'bulb|kuchyňská|ozimá|кромид' },
  carrot: inAnyForm(['carrots|morcovi|морков'], 'jedlá'),
  caraway: inAnyForm([], 'kořenný|dvouletý'),
  coriander: inAnyForm([]),
  pumpkin: { names: ['pumpkins|dýně|dovleci|тикви'], kinds: `${OIL}|velkoplodá|muškátová|семки` },
  fallow: {
    names: ['set aside', 'ogor', 'teren necultivat', 'угари'],
    kinds: 'bare|green|land|černý|zelený|s|bez|porostem|porostu|negru|площи|с|черна',
  },
  'permanent-grass': {
    names: [
      'permanent pasture|grassland|meadow',
      'trvalý travní porost',
      'ttp',
      'pășune permanentă',
      'постоянно затревени площи',
      'постоянни|постоянно пасища|пасище',
    ],
  },
};

/** Register entries that go on with a variety or a legal remark, by how they begin once folded. */
export const OPEN_ENDED_NAMES = [
  [/^konopi - [^+/,]+$/, 'hemp'],
  [/^(brambory konzumni rane|cartofi timpurii) \(/, 'potato'],
  [/^pajisti permanente\b/, 'permanent-grass'],
  [/^pajisti temporare\b/, 'grass-ley'],
];

/** Words that name a crop without telling which of the catalogue's it is. */
export const BROAD_NAMES = `${WHEAT}|${BARLEY}|${MAIZE}|${BEET}|${BEAN}|grass|clover|jetel|trifoi|детелина`;
