export default {
  use: 'Folosește acest plan',
  working: 'Se planifică…',
  redo: 'Refă planurile',
  fields: 'Parcele de planificat',
  all: 'Toate',
  none: 'Niciuna',
  allPlanned:
    'Aceste sezoane sunt deja planificate. Refaceți planurile existente sau alegeți alte sezoane ori parcele.',
  nothingToFill: 'Nu există celule goale de completat. Alegeți alte sezoane sau parcele.',
  cellsFilled_one: 'celulă completată',
  cellsFilled_few: 'celule completate',
  cellsFilled_other: 'de celule completate',
  newWarnings: 'avertismente noi',
  onTarget: 'conform țintelor',
  areas: 'Suprafețe țintă',
  eachSeason: 'Fiecare sezon',
  total: '{{total}} din {{land}}',
  balance: {
    even: 'Totul este repartizat',
    over: '{{area}} în plus',
    under: 'Rămân {{area}}',
  },
  fit: 'Ajustează',
  planned: 'În plan: {{area}}',
  notAnArea: 'Introduceți o suprafață, de exemplu {{example}}',
  usualAreas: 'Suprafețe obișnuite',
  leaveSpare: 'Lasă restul gol',
  staysInPlace: 'Cultura rămâne pe loc, deci nu are țintă. Alegeți-o pentru parcelele ei în tabel.',
  showAll: 'Arată tot ({{total}})',
  tapForWhy: 'Atingeți pentru motive',
  staysEmpty: 'Rămâne goală',
  missed: {
    title: 'De ce nu sunt atinse țintele',
    'over-land': '{{years}}: țintele depășesc terenul cu {{area}}.',
    'under-land':
      '{{years}}: țintele sunt cu {{area}} sub suprafața terenului, deci culturile primesc mai mult unde se poate.',
    'no-room': '{{crop}}: în {{years}}, doar {{area}} pot primi cultura fără avertisment.',
    'already-filled':
      '{{crop}}: celulele completate și culturile perene tinere ocupă deja {{area}} în {{years}}.',
    contested:
      '{{crop}}: lipsesc {{area}} în {{years}}, deoarece parcelele potrivite sunt necesare altor culturi sau sezoane.',
    'takes-rest': 'Terenul pe care alte culturi nu îl pot folosi este ocupat de: {{crops}}.',
    'whole-fields': '{{crops}}: parcelele nu se împart, iar cele întregi nu însumează exact ținta.',
  },
  sound: {
    title: 'De ce planul este bun',
    breaks: 'Fiecare cultură nouă își respectă pauza și niciuna nu se repetă prea mulți ani.',
    timing: 'Niciuna nu urmează după o premergătoare prea târzie sau contraindicată.',
    predecessors: 'Premergătoare: bune – {{good}}, acceptabile – {{acceptable}}, slabe – {{poor}}.',
  },
  untouched: {
    title: 'Ce rămâne neschimbat',
    'no-sound-crop_one':
      '{{count}} celulă rămâne goală, deoarece orice cultură țintă ar da un avertisment. Adăugați altă cultură.',
    'no-sound-crop_few':
      '{{count}} celule rămân goale, deoarece orice cultură țintă ar da un avertisment. Adăugați altă cultură.',
    'no-sound-crop_other':
      '{{count}} de celule rămân goale, deoarece orice cultură țintă ar da un avertisment. Adăugați altă cultură.',
    'no-targets_one': '{{count}} celulă rămâne goală, deoarece sezonul nu are suprafețe țintă.',
    'no-targets_few': '{{count}} celule rămân goale, deoarece sezonul nu are suprafețe țintă.',
    'no-targets_other': '{{count}} de celule rămân goale, deoarece sezonul nu are suprafețe țintă.',
    spare_one: '{{count}} celulă nu este necesară pentru ținte.',
    spare_few: '{{count}} celule nu sunt necesare pentru ținte.',
    spare_other: '{{count}} de celule nu sunt necesare pentru ținte.',
    stays_one: '{{count}} parcelă își păstrează cultura permanentă.',
    stays_few: '{{count}} parcele își păstrează cultura permanentă.',
    stays_other: '{{count}} de parcele își păstrează cultura permanentă.',
    'own-crop_one':
      '{{count}} parcelă a avut ultima dată o cultură proprie. Bifați-o în lista parcelelor pentru a o planifica.',
    'own-crop_few':
      '{{count}} parcele au avut ultima dată o cultură proprie. Bifați-le în lista parcelelor pentru a le planifica.',
    'own-crop_other':
      '{{count}} de parcele au avut ultima dată o cultură proprie. Bifați-le în lista parcelelor pentru a le planifica.',
  },
  whyEmpty: {
    'no-sound-crop': 'Orice cultură țintă ar da aici un avertisment',
    'no-targets': 'Acest sezon nu are suprafețe țintă',
    spare: 'Țintele nu au nevoie de această parcelă',
  },
  errors: {
    'bad-target':
      'O țintă salvată nu este o suprafață. Introduceți-o din nou sau reveniți la suprafețele obișnuite.',
  },
  unrecorded:
    'Pentru {{year}} lipsește cultura pe {{area}}. Introduceți mai întâi ce este deja semănat, ca planul să continue de acolo.',
};
