export default {
  text: {
    break:
      '{{earlierCrop}} v roce {{earlierYear}}: odstup je příliš krátký, choroby a škůdci jsou ještě v půdě, a tak se plodina může vrátit v roce {{returnYear}}.',
    'ideal-break':
      '{{earlierCrop}} v roce {{earlierYear}}: odstup je spíše krátký a choroby v půdě přežívají dlouho, bezpečnější je návrat od roku {{returnYear}}.',
    run: '{{crop}} {{run}}. rok po sobě: množí se choroby, škůdci a plevele, po přestávce se plodina může vrátit v roce {{returnYear}}.',
    repeat:
      '{{crop}} {{run}}. rok po sobě: výnos kvůli chorobám a škůdcům obvykle klesá, po přestávce bude lepší v roce {{returnYear}}.',
    'old-stand':
      '{{crop}} {{run}}. rokem: porost řídne a zapleveluje se, po zaorání se plodina může vrátit v roce {{returnYear}}.',
    'timing-warning':
      '{{crop}}: termín setí končí dřív, než se sklidí předplodina ({{earlierCrop}}); zařadit lze od roku {{returnYear}} po ranější sklizni.',
    'timing-hint':
      '{{crop}}: setí se stihne, jen když se předplodina ({{earlierCrop}}) sklidí brzy; jistější je to od roku {{returnYear}} po jiné plodině.',
    'predecessor-warning':
      '{{crop}}: předplodina ({{earlierCrop}}) je nevhodná, protože hrozí {{risk}}; zařadit lze od roku {{returnYear}}.',
    'predecessor-hint':
      '{{crop}}: předplodina ({{earlierCrop}}) je méně vhodná, protože hrozí {{risk}}; lepší je to od roku {{returnYear}}.',
    disease:
      '{{crop}}: po plodině z roku {{earlierYear}} ({{earlierCrop}}) hrozí {{risk}}, bezpečnější je to od roku {{returnYear}}.',
    fusarium:
      '{{crop}} po kukuřici: hrozí fuzarióza klasů, proto zaorejte posklizňové zbytky, nebo počkejte do roku {{returnYear}}.',
    'ruled-out': '{{crop}}: plodina je na tomto poli vyloučena, dokud ji znovu nepovolíte.',
    share:
      '{{crop}}: {{share}} orné půdy, přičemž nad {{limit}} se v dalších sezónách těžko dodržují odstupy.',
  },
  brief: {
    break: 'Zde v roce {{earlierYear}} · znovu až v roce {{returnYear}}',
    'ideal-break': 'Zde v roce {{earlierYear}} · lépe od roku {{returnYear}}',
    run: '{{run}}. rok po sobě · znovu až v roce {{returnYear}}',
    repeat: '{{run}}. rok po sobě · obvykle nižší výnos',
    'old-stand': 'Porost {{run}}. rokem · stárne',
    'timing-warning': 'Příliš pozdní předplodina: {{earlierCrop}}',
    'timing-hint': 'Pozdní předplodina: {{earlierCrop}}',
    'predecessor-warning': 'Nevhodná předplodina: {{earlierCrop}}',
    'predecessor-hint': 'Méně vhodná předplodina: {{earlierCrop}}',
    disease: '{{earlierCrop}} v roce {{earlierYear}} · hrozí {{risk}}',
    'ruled-out': 'Na tomto poli vyloučeno',
    share: '{{share}} orné půdy · doporučeno do {{limit}}',
    'later-warning': 'Koliduje s rokem {{year}}: {{crop}}',
    'later-hint': 'Není ideální před rokem {{year}}: {{crop}}',
  },
  risks: {
    sclerotinia: 'hlízenka',
    clubroot: 'nádorovitost brukvovitých',
    'foot-rot': 'kořenová hniloba luskovin',
    'take-all': 'černání pat stébel',
    fusarium: 'fuzarióza klasů',
    'beet-nematode': 'háďátko řepné',
    broomrape: 'záraza',
    other: 'choroby, škůdci nebo horší stav půdy',
  },
  groups: {
    cereals: 'Hustě seté obilniny',
    brassicasAndBeet: 'Brukvovité a řepa',
    legumes: 'Luskoviny',
    oilseeds: 'Řepka, slunečnice a sója',
  },
  why: {
    stays: 'Zůstává na místě',
    stand: 'Porost ještě nedosloužil',
    habit: 'Vaše častá volba po plodině {{crop}}',
    again: 'Tuto plodinu často opakujete',
    target: 'Do cíle chybí {{area}}',
    predecessor: 'Dobrá předplodina: {{crop}}',
    next: 'Svědčí následné plodině: {{crop}}',
    rested_one: '{{count}} sezóna odstupu na tomto poli',
    rested_few: '{{count}} sezóny odstupu na tomto poli',
    rested_many: '{{count}} sezóny odstupu na tomto poli',
    rested_other: '{{count}} sezón odstupu na tomto poli',
    grown: 'Ve vašem podniku se už pěstuje',
    clear: 'Bez varování v osevním postupu',
  },
};
