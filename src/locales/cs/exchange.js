export default {
  title: 'Import souboru',
  previewTitle: 'Kontrola importu',
  choose: 'Vybrat soubor',
  chooseOther: 'Vybrat jiný soubor',
  guide: {
    boundaries: {
      title: 'Hranice polí',
      text: 'Z faremního programu, GIS nebo Google Earth. Načtou se i plodiny ve sloupcích s roky.',
    },
    history: {
      title: 'Historie plodin',
      text: 'Tabulka s názvy polí, roky a plodinami v libovolném uspořádání. Doplní pole, která už máte.',
    },
    promise:
      'Soubory do {{limit}} MB se čtou v tomto telefonu. Dokud import nepotvrdíte, nic se nezmění.',
  },
  reading: 'Načítání souboru',
  nothingChanged: 'Nic se nezměnilo.',
  unnamed: 'Bez názvu',
  nameColumn: 'Sloupec s názvy polí',
  row: 'Řádek {{number}}',
  column: 'Sloupec {{number}}',
  onePart: 'jedna část',
  showAll: 'Zobrazit vše ({{total}})',
  counts: {
    new: 'Nová pole',
    matched: 'Přiřazeno',
    cells: 'Buňky',
    skipped: 'Vynecháno',
  },
  groups: {
    ambiguous: {
      title: 'O které pole jde?',
      text: 'Klepněte na název a vyberte. Do té doby se vynechá.',
    },
    unmatched: {
      title: 'Nepřiřazeno',
      text: 'Tyto názvy se vynechají. Klepnutím je přiřadíte k poli.',
    },
    new: {
      title: 'Nová pole',
      text: 'Klepněte na pole, které chcete vynechat nebo které už máte.',
    },
    matched: {
      title: 'Přiřazená pole',
      text: 'Doplní se jim plodiny ze souboru. Názvy a hranice zůstanou.',
    },
  },
  goesTo: 'Vaše pole: {{names}}',
  savedAs: 'uloží se jako {{name}}',
  repaired: 'hranice opravena',
  target: {
    all: 'Všechna tato pole',
    new: 'Přidat jako nové pole',
    skip: 'Vynechat',
  },
  crops: {
    title: 'Neznámé plodiny',
    text: 'U každé jednou určete, o co jde, a budou pro ni platit pravidla osevního postupu.',
    question: 'O kterou plodinu jde v celém souboru?',
    keep: 'Ponechat, jak je zapsáno',
    kept: 'Zůstane, jak je zapsáno',
    drop: 'Tyto buňky vynechat',
    dropped: 'Vynechá se',
    cells_one: '{{count}} buňka',
    cells_few: '{{count}} buňky',
    cells_many: '{{count}} buňky',
    cells_other: '{{count}} buněk',
  },
  changes: 'Buňky, které se změní',
  conflicts: {
    title: 'Již vyplněno',
    text: 'V souboru je zde jiná plodina. Vaše zůstane, pokud ji nepřepíšete.',
    overwrite: 'Přepsat plodinami ze souboru',
  },
  confirm: 'Importovat',
  done: 'Importováno. Nová pole: {{fields}}. Buňky: {{cells}}.',
  obstacles: {
    excess:
      'Účet pojme nejvýše {{limit}} polí a s tímto souborem by jich bylo o {{excess}} více. Některá vynechejte.',
    onlyConflicts: 'Soubor se liší jen v buňkách, které už jsou vyplněné.',
    nothingNew: 'Soubor neobsahuje pro přiřazená pole nic nového.',
    nothingUsable: 'Vše v tomto souboru se vynechá. Důvody jsou níže.',
    nothingMatched:
      'Žádný název zatím neodpovídá vašemu poli. Zkontrolujte sloupec s názvy, nebo je přiřaďte níže.',
    noFields:
      'Tabulka nemá hranice, a proto doplní jen existující pole. Nejprve pole nakreslete nebo importujte jejich hranice.',
  },
  reasons: {
    ambiguous: 'Název je použit vícekrát',
    'no-such-field': 'Žádné vaše pole se tak nejmenuje',
    'left-out': 'Vynecháno vámi',
    'no-name': 'Chybí název pole',
    'no-year': 'U plodiny chybí čitelný rok',
    'extra-cells': 'Více buněk, než má záhlaví sloupců',
    'second-crop': 'Druhá plodina pro rok {{year}}: {{crop}}',
    'other-table': 'Tabulka, která zřejmě neobsahuje plodiny',
    'no-boundary': 'Bez hranice: prázdný prvek, bod nebo otevřená čára',
    'bad-coordinates': 'Souřadnice nelze přečíst',
    'not-degrees': 'Souřadnice nejsou ve stupních',
    'too-few-points': 'Méně než 3 body',
    'too-many-points': 'Více než {{points}} bodů',
    'crosses-itself': 'Hranice se kříží natolik, že ji nelze opravit',
    'too-small': 'Menší než {{least}}',
    'too-large': 'Větší než {{most}}',
    'no-season': 'Nenačteno jako hlavní plodina roku sklizně',
    'only-figures': 'Jen čísla, žádné plodiny',
  },
  export: {
    title: 'Export nebo tisk',
    subtitle: 'Soubory obsahují všechna pole a sezóny',
    print: {
      title: 'Tisk nebo PDF',
      detail: 'Šest sezón na A4, v barvách plodin',
    },
    xlsx: {
      title: 'Sešit Excelu (XLSX)',
      detail: 'Barevná tabulka s výměrami a součty za sezóny',
    },
    csv: {
      title: 'Prostá tabulka (CSV)',
      detail: 'Stejné údaje pro libovolný program',
    },
    geojson: {
      title: 'Hranice (GeoJSON)',
      detail: 'S historií plodin, pro mapy a faremní programy',
    },
    saved: 'Uloženo: {{name}}',
  },
  headings: {
    title: 'Osevní postup',
    field: 'Pole',
    area: 'Výměra ({{unit}})',
    total: 'Celkem',
    crop: 'Plodina',
    totals: 'Součty za sezóny ({{unit}})',
    plan: 'Plán',
  },
  errors: {
    'file-too-large': 'Soubor je větší než {{limit}} MB. Exportujte z programu jen svůj podnik.',
    'unpacked-too-large':
      'Po rozbalení je soubor větší než {{limit}} MB. Uložte do nového souboru jen plodiny nebo hranice.',
    'too-many-cells':
      'Tento soubor má příliš mnoho řádků a sloupců. Zkopírujte tabulku plodin do nového.',
    'empty-file': 'Soubor je prázdný.',
    damaged: 'Soubor je poškozený nebo neúplný. Uložte nebo stáhněte jej znovu.',
    'broken-quote':
      'Na řádku {{row}} jsou chybné uvozovky. Opravte je, nebo tabulku uložte jako XLSX.',
    'not-unicode':
      'Text v souboru není v Unicode, názvy by se zkomolily. Uložte jej znovu v UTF-8 (v Excelu jako „CSV UTF-8“ nebo XLSX).',
    'old-excel': 'Jde o starý nebo zaheslovaný soubor Excelu. Uložte jej jako XLSX bez hesla.',
    shapefile:
      'Jde o shapefile. Ve faremním programu nebo v QGIS jej uložte jako GeoJSON nebo KML ve WGS 84 (EPSG:4326).',
    'projected-coordinates':
      'Souřadnice jsou v metrech, ne ve stupních. Exportujte soubor znovu ve WGS 84 (EPSG:4326).',
    'unknown-format':
      'Tento typ souboru nelze přečíst. Tabulku uložte jako XLSX nebo CSV, hranice jako GeoJSON, KML nebo KMZ.',
    'no-table':
      'Nenašla se tabulka plodin podle roku sklizně. Musí mít záhlaví jako „Pole, 2025, 2026“ nebo „Pole, Rok, Plodina“.',
    'no-boundaries': 'Soubor neobsahuje žádné hranice.',
    'farm-changed':
      'Vaše pole se právě změnila, proto se nic neimportovalo. Zkontrolujte náhled a zkuste to znovu.',
    'not-saved': 'Soubor tam nelze uložit. Zkuste jinou složku.',
  },
};
