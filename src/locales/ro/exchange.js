export default {
  title: 'Import de fișier',
  previewTitle: 'Verificați importul',
  choose: 'Alegeți un fișier',
  chooseOther: 'Alegeți alt fișier',
  guide: {
    boundaries: {
      title: 'Conturul parcelelor',
      text: 'Din programul fermei, GIS sau Google Earth. Se preiau și culturile din coloanele cu ani.',
    },
    history: {
      title: 'Istoricul culturilor',
      text: 'Un tabel cu parcele, ani și culturi, în orice aranjare. Completează parcelele pe care le aveți deja.',
    },
    promise:
      'Fișierele de până la {{limit}} MB se citesc pe acest telefon. Nimic nu se schimbă până nu confirmați.',
  },
  reading: 'Se citește fișierul',
  nothingChanged: 'Nu s-a schimbat nimic.',
  unnamed: 'Fără nume',
  nameColumn: 'Coloana cu numele parcelelor',
  row: 'Rândul {{number}}',
  column: 'Coloana {{number}}',
  onePart: 'o parte',
  showAll: 'Afișați tot ({{total}})',
  counts: {
    new: 'Parcele noi',
    matched: 'Asociate',
    cells: 'Celule',
    skipped: 'Omise',
  },
  groups: {
    ambiguous: {
      title: 'Despre ce parcelă e vorba?',
      text: 'Atingeți un nume pentru a alege. Până atunci este omis.',
    },
    unmatched: {
      title: 'Neasociate',
      text: 'Acestea sunt omise. Atingeți un nume pentru a-l asocia unei parcele.',
    },
    new: {
      title: 'Parcele noi',
      text: 'Atingeți o parcelă pentru a o omite sau dacă o aveți deja.',
    },
    matched: {
      title: 'Parcele asociate',
      text: 'Primesc culturile din fișier și își păstrează numele și conturul.',
    },
  },
  goesTo: 'Parcela dvs.: {{names}}',
  savedAs: 'se salvează ca {{name}}',
  repaired: 'contur reparat',
  target: {
    all: 'Toate acestea',
    new: 'Adăugați ca parcelă nouă',
    skip: 'Omiteți',
  },
  crops: {
    title: 'Culturi necunoscute',
    text: 'Precizați o dată ce este fiecare și i se vor aplica regulile de rotație.',
    question: 'Ce cultură este aceasta, în tot fișierul?',
    keep: 'Păstrați cum este scris',
    kept: 'Rămâne cum este scris',
    drop: 'Omiteți aceste celule',
    dropped: 'Se omite',
    cells_one: '{{count}} celulă',
    cells_few: '{{count}} celule',
    cells_other: '{{count}} de celule',
  },
  changes: 'Celule care se vor schimba',
  conflicts: {
    title: 'Deja completate',
    text: 'Fișierul are aici altă cultură. A dvs. rămâne dacă nu o înlocuiți.',
    overwrite: 'Înlocuiți cu culturile din fișier',
  },
  confirm: 'Importați',
  done: 'Import încheiat. Parcele noi: {{fields}}. Celule: {{cells}}.',
  obstacles: {
    excess:
      'Un cont are cel mult {{limit}} de parcele, iar acest fișier ar depăși limita cu {{excess}}. Omiteți câteva.',
    onlyConflicts: 'Fișierul diferă doar în celule deja completate.',
    nothingNew: 'Fișierul nu are nimic nou pentru parcelele asociate.',
    nothingUsable: 'Tot ce este în acest fișier se omite. Motivele sunt mai jos.',
    nothingMatched:
      'Niciun nume nu corespunde încă unei parcele. Verificați coloana cu nume sau asociați-le mai jos.',
    noFields:
      'Un tabel nu are contururi, deci completează doar parcele existente. Mai întâi desenați parcelele sau importați conturul lor.',
  },
  reasons: {
    ambiguous: 'Numele este folosit de mai multe ori',
    'no-such-field': 'Nu aveți nicio parcelă cu acest nume',
    'left-out': 'Omisă de dvs.',
    'no-name': 'Lipsește numele parcelei',
    'no-year': 'Cultura nu are un an care să poată fi citit',
    'extra-cells': 'Mai multe celule decât coloane în antet',
    'second-crop': 'A doua cultură pentru {{year}}: {{crop}}',
    'other-table': 'Un tabel care nu pare să conțină culturi',
    'no-boundary': 'Fără contur: gol, un punct sau o linie deschisă',
    'bad-coordinates': 'Coordonatele nu pot fi citite',
    'not-degrees': 'Coordonatele nu sunt în grade',
    'too-few-points': 'Mai puțin de 3 puncte',
    'too-many-points': 'Peste {{points}} de puncte',
    'crosses-itself': 'Conturul se intersectează prea mult pentru a fi reparat',
    'too-small': 'Mai mică de {{least}}',
    'too-large': 'Mai mare de {{most}}',
    'no-season': 'Nu a fost citit drept cultura principală a unui an de recoltă',
    'only-figures': 'Doar cifre, fără culturi',
  },
  export: {
    title: 'Export sau tipărire',
    subtitle: 'Fișierele conțin toate parcelele și sezoanele',
    print: {
      title: 'Tipărire sau PDF',
      detail: 'Șase sezoane pe A4, în culorile culturilor',
    },
    xlsx: {
      title: 'Registru Excel (XLSX)',
      detail: 'Tabel color, cu suprafețe și totaluri pe sezon',
    },
    csv: {
      title: 'Tabel simplu (CSV)',
      detail: 'Aceleași date, pentru orice program',
    },
    geojson: {
      title: 'Contururi (GeoJSON)',
      detail: 'Cu istoricul culturilor, pentru hărți și programe agricole',
    },
    saved: 'Salvat: {{name}}',
  },
  headings: {
    title: 'Rotația culturilor',
    field: 'Parcelă',
    area: 'Suprafață ({{unit}})',
    total: 'Total',
    crop: 'Cultură',
    totals: 'Totaluri pe sezon ({{unit}})',
    plan: 'Plan',
  },
  errors: {
    'file-too-large': 'Fișierul depășește {{limit}} MB. Exportați din program doar ferma dvs.',
    'unpacked-too-large':
      'Dezarhivat, fișierul depășește {{limit}} MB. Salvați într-un fișier nou doar culturile sau contururile.',
    'too-many-cells':
      'Acest fișier are prea multe rânduri și coloane. Copiați tabelul de culturi într-unul nou.',
    'empty-file': 'Fișierul este gol.',
    damaged: 'Fișierul este deteriorat sau incomplet. Salvați-l sau descărcați-l din nou.',
    'broken-quote':
      'Ghilimelele de pe rândul {{row}} sunt puse greșit. Corectați-le sau salvați tabelul ca XLSX.',
    'not-unicode':
      'Textul din fișier nu este Unicode, deci numele ar fi alterate. Salvați-l din nou în UTF-8 (în Excel, ca „CSV UTF-8” sau XLSX).',
    'old-excel':
      'Este un fișier Excel vechi sau protejat cu parolă. Salvați-l ca XLSX, fără parolă.',
    shapefile:
      'Este un shapefile. În programul fermei sau în QGIS, salvați-l ca GeoJSON sau KML în WGS 84 (EPSG:4326).',
    'projected-coordinates':
      'Coordonatele sunt în metri, nu în grade. Exportați fișierul din nou în WGS 84 (EPSG:4326).',
    'unknown-format':
      'Acest tip de fișier nu poate fi citit. Salvați tabelele ca XLSX sau CSV, iar contururile ca GeoJSON, KML sau KMZ.',
    'no-table':
      'Nu s-a găsit niciun tabel de culturi pe ani de recoltă. Este nevoie de un antet precum „Parcelă, 2025, 2026” sau „Parcelă, An, Cultură”.',
    'no-boundaries': 'Fișierul nu conține contururi.',
    'farm-changed':
      'Parcelele tocmai s-au schimbat, deci nu s-a importat nimic. Verificați din nou și reîncercați.',
    'not-saved': 'Fișierul nu a putut fi salvat acolo. Încercați alt dosar.',
  },
};
