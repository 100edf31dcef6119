export default {
  text: {
    break:
      '{{earlierCrop}} în {{earlierYear}}: pauza este prea scurtă, bolile și dăunătorii sunt încă în sol, deci cultura poate reveni în {{returnYear}}.',
    'ideal-break':
      '{{earlierCrop}} în {{earlierYear}}: pauza este cam scurtă, iar bolile rezistă mult în sol, deci este mai sigur din {{returnYear}}.',
    run: '{{crop}} în al {{run}}-lea an la rând: se înmulțesc bolile, dăunătorii și buruienile, iar după o pauză cultura poate reveni în {{returnYear}}.',
    repeat:
      '{{crop}} în al {{run}}-lea an la rând: producția scade de obicei din cauza bolilor și a dăunătorilor, iar după o pauză va fi mai bună în {{returnYear}}.',
    'old-stand':
      '{{crop}} în al {{run}}-lea an: cultura se rărește și se îmburuienează, iar după desțelenire poate reveni în {{returnYear}}.',
    'timing-warning':
      '{{crop}}: epoca de semănat se încheie înainte de recoltarea premergătoarei ({{earlierCrop}}); se poate din {{returnYear}}, după o recoltă mai timpurie.',
    'timing-hint':
      '{{crop}}: semănatul se face la timp doar dacă premergătoarea ({{earlierCrop}}) se recoltează devreme; este mai sigur din {{returnYear}}, după altă cultură.',
    'predecessor-warning':
      '{{crop}}: premergătoarea ({{earlierCrop}}) este contraindicată din cauza riscului de {{risk}}; se poate din {{returnYear}}.',
    'predecessor-hint':
      '{{crop}}: premergătoarea ({{earlierCrop}}) este slabă din cauza riscului de {{risk}}; este mai bine din {{returnYear}}.',
    disease:
      '{{crop}}: după cultura din {{earlierYear}} ({{earlierCrop}}) există risc de {{risk}}, deci este mai sigur din {{returnYear}}.',
    fusarium:
      '{{crop}} după porumb: există risc de fuzarioză a spicului, deci încorporați resturile vegetale sau așteptați până în {{returnYear}}.',
    'ruled-out': '{{crop}}: cultura este exclusă pe această parcelă până când o permiteți din nou.',
    share:
      '{{crop}}: {{share}} din terenul arabil, iar peste {{limit}} pauzele sunt greu de respectat în sezoanele următoare.',
  },
  brief: {
    break: 'Aici în {{earlierYear}} · pauză până în {{returnYear}}',
    'ideal-break': 'Aici în {{earlierYear}} · mai sigur din {{returnYear}}',
    run: 'Al {{run}}-lea an la rând · pauză până în {{returnYear}}',
    repeat: 'Al {{run}}-lea an la rând · de obicei produce mai puțin',
    'old-stand': 'Al {{run}}-lea an · cultura îmbătrânește',
    'timing-warning': 'Premergătoare prea târzie: {{earlierCrop}}',
    'timing-hint': 'Premergătoare târzie: {{earlierCrop}}',
    'predecessor-warning': 'Premergătoare contraindicată: {{earlierCrop}}',
    'predecessor-hint': 'Premergătoare slabă: {{earlierCrop}}',
    disease: '{{earlierCrop}} în {{earlierYear}} · risc de {{risk}}',
    'ruled-out': 'Cultură exclusă pe această parcelă',
    share: '{{share}} din terenul arabil · recomandat până la {{limit}}',
    'later-warning': 'În conflict cu {{year}}: {{crop}}',
    'later-hint': 'Nu este ideal înainte de {{year}}: {{crop}}',
  },
  risks: {
    sclerotinia: 'putregai alb',
    clubroot: 'hernie a rădăcinilor',
    'foot-rot': 'putrezire a rădăcinilor',
    'take-all': 'îngenunchere a plantelor',
    fusarium: 'fuzarioză a spicului',
    'beet-nematode': 'nematod al sfeclei',
    broomrape: 'lupoaie',
    other: 'boli, dăunători sau sol epuizat',
  },
  groups: {
    cereals: 'Cereale păioase',
    brassicasAndBeet: 'Crucifere și sfeclă',
    legumes: 'Leguminoase pentru boabe',
    oilseeds: 'Rapiță, floarea-soarelui și soia',
  },
  why: {
    stays: 'Rămâne pe loc',
    stand: 'Cultura nu și-a încheiat durata',
    habit: 'O alegeți des după: {{crop}}',
    again: 'Repetați des această cultură',
    target: '{{area}} sub țintă',
    predecessor: 'Premergătoare bună: {{crop}}',
    next: 'Prielnică pentru cultura următoare: {{crop}}',
    rested_one: '{{count}} sezon de pauză pe această parcelă',
    rested_few: '{{count}} sezoane de pauză pe această parcelă',
    rested_other: '{{count}} de sezoane de pauză pe această parcelă',
    grown: 'Se cultivă deja în ferma dumneavoastră',
    clear: 'Fără avertismente de rotație',
  },
};
