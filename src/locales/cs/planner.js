export default {
  use: 'Použít tento plán',
  working: 'Plánuji…',
  redo: 'Přepracovat plány',
  fields: 'Pole k naplánování',
  all: 'Vše',
  none: 'Nic',
  allPlanned:
    'Tyto sezóny už jsou naplánované. Přepracujte stávající plány, nebo vyberte jiné sezóny či pole.',
  nothingToFill: 'Není co vyplnit. Vyberte jiné sezóny nebo pole.',
  cellsFilled_one: 'vyplněná buňka',
  cellsFilled_few: 'vyplněné buňky',
  cellsFilled_many: 'vyplněné buňky',
  cellsFilled_other: 'vyplněných buněk',
  newWarnings: 'nových varování',
  onTarget: 'podle cílů',
  areas: 'Cílové výměry',
  eachSeason: 'Každá sezóna',
  total: '{{total}} z {{land}}',
  balance: {
    even: 'Vše je rozděleno',
    over: '{{area}} navíc',
    under: 'Zbývá {{area}}',
  },
  fit: 'Dorovnat',
  planned: 'V plánu: {{area}}',
  notAnArea: 'Zadejte výměru, například {{example}}',
  usualAreas: 'Obvyklé výměry',
  leaveSpare: 'Zbytek nechat prázdný',
  staysInPlace: 'Tato plodina zůstává na místě, a proto nemá cíl. Zadejte ji polím v tabulce.',
  showAll: 'Zobrazit vše ({{total}})',
  tapForWhy: 'Klepnutím zjistíte proč',
  staysEmpty: 'Zůstane prázdná',
  missed: {
    title: 'Proč se plán liší od cílů',
    'over-land': '{{years}}: součet cílů je o {{area}} větší než výměra půdy.',
    'under-land':
      '{{years}}: součet cílů je o {{area}} menší než výměra půdy, a tak plodiny dostanou víc, kde to jde.',
    'no-room': '{{crop}} ({{years}}): bez varování je k dispozici jen {{area}}.',
    'already-filled': '{{crop}} ({{years}}): vyplněné buňky a mladé porosty už zabírají {{area}}.',
    contested:
      '{{crop}} ({{years}}): chybí {{area}}, protože vhodná pole jsou potřeba pro jiné plodiny nebo sezóny.',
    'takes-rest': 'Půdu, kterou ostatní plodiny nemohou využít, dostane: {{crops}}.',
    'whole-fields': '{{crops}}: pole se nedělí a z celých polí cílová výměra nevychází.',
  },
  sound: {
    title: 'Proč je plán v pořádku',
    breaks: 'Každá nová plodina dodržuje odstup a žádná se neopakuje příliš dlouho.',
    timing: 'Žádná nenásleduje po příliš pozdní nebo nevhodné předplodině.',
    predecessors:
      'Předplodiny: dobré {{good}}×, přijatelné {{acceptable}}×, méně vhodné {{poor}}×.',
  },
  untouched: {
    title: 'Co zůstane beze změny',
    'no-sound-crop_one':
      '{{count}} buňka zůstane prázdná, protože by v ní každá cílová plodina vyvolala varování. Přidejte další plodinu.',
    'no-sound-crop_few':
      '{{count}} buňky zůstanou prázdné, protože by v nich každá cílová plodina vyvolala varování. Přidejte další plodinu.',
    'no-sound-crop_many':
      '{{count}} buňky zůstane prázdné, protože by tam každá cílová plodina vyvolala varování. Přidejte další plodinu.',
    'no-sound-crop_other':
      '{{count}} buněk zůstane prázdných, protože by v nich každá cílová plodina vyvolala varování. Přidejte další plodinu.',
    'no-targets_one': '{{count}} buňka zůstane prázdná, protože sezóna nemá cílové výměry.',
    'no-targets_few': '{{count}} buňky zůstanou prázdné, protože sezóna nemá cílové výměry.',
    'no-targets_many': '{{count}} buňky zůstane prázdné, protože sezóna nemá cílové výměry.',
    'no-targets_other': '{{count}} buněk zůstane prázdných, protože sezóna nemá cílové výměry.',
    spare_one: '{{count}} buňka není pro cíle potřeba.',
    spare_few: '{{count}} buňky nejsou pro cíle potřeba.',
    spare_many: '{{count}} buňky není pro cíle potřeba.',
    spare_other: '{{count}} buněk není pro cíle potřeba.',
    stays_one: 'Na {{count}} poli pokračuje trvalá kultura.',
    stays_few: 'Na {{count}} polích pokračuje trvalá kultura.',
    stays_many: 'Na {{count}} pole pokračuje trvalá kultura.',
    stays_other: 'Na {{count}} polích pokračuje trvalá kultura.',
    'own-crop_one':
      'Na {{count}} poli byla naposledy vaše vlastní plodina. Naplánujete ho zaškrtnutím v seznamu polí.',
    'own-crop_few':
      'Na {{count}} polích byla naposledy vaše vlastní plodina. Naplánujete je zaškrtnutím v seznamu polí.',
    'own-crop_many':
      'Na {{count}} pole byla naposledy vaše vlastní plodina. Naplánujete je zaškrtnutím v seznamu polí.',
    'own-crop_other':
      'Na {{count}} polích byla naposledy vaše vlastní plodina. Naplánujete je zaškrtnutím v seznamu polí.',
  },
  whyEmpty: {
    'no-sound-crop': 'Každá cílová plodina by tu vyvolala varování',
    'no-targets': 'Tato sezóna nemá cílové výměry',
    spare: 'Toto pole není pro cíle potřeba',
  },
  errors: {
    'bad-target':
      'Jeden z uložených cílů není výměra. Zadejte ho znovu, nebo se vraťte k obvyklým výměrám.',
  },
  unrecorded:
    'Pro rok {{year}} chybí plodina na {{area}}. Nejprve zadejte, co už je zaseto, aby na to plán navázal.',
};
