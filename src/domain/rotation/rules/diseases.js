const among = (disease, breakYears, hosts) => ({ disease, breakYears, from: hosts, to: hosts });

/** What the species in `from` leave behind for those in `to`, and the break that clears it. */
export const DISEASES = [
  among('sclerotinia', 2, ['rape', 'sunflower', 'soybean', 'common-bean']),
  among('clubroot', 3, ['rape', 'mustard', 'camelina', 'cabbage']),
  among('foot-rot', 3, ['pea', 'vetch', 'lupin', 'faba-bean', 'lentil', 'red-clover']),
  { disease: 'take-all', breakYears: 1, from: ['triticale', 'barley', 'rye'], to: ['wheat'] },
  { disease: 'fusarium', breakYears: 1, from: ['maize'], to: ['wheat'] },
  { disease: 'beet-nematode', breakYears: 2, from: ['rape', 'cabbage'], to: ['beet'] },
  { disease: 'beet-nematode', breakYears: 2, from: ['beet'], to: ['rape', 'cabbage'] },
  { disease: 'broomrape', breakYears: 1, from: ['tobacco', 'hemp'], to: ['sunflower'] },
];
