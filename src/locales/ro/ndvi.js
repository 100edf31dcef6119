export default {
  none: 'Încă fără NDVI',
  dates: 'Datele imaginilor',
  cloud: '{{percent}} nori',
  tooCloudy: 'prea înnorat',
  availableOnline: 'Disponibil online',
  loading: 'Se încarcă imaginea…',
  notOnDevice:
    'Imaginea din {{date}} nu este pe acest telefon, care păstrează ultimele șase luni. Conectați-vă ca să o deschideți.',
  notLoaded: 'Imaginea din {{date}} nu a putut fi încărcată.',
  mostlyHidden:
    'Norii, umbra sau zăpada ascund {{percent}} din parcelă. Valorile privesc doar restul.',
  whollyHidden: 'Norii, umbra sau zăpada ascund toată parcela. Alegeți altă dată.',
  figures: {
    meanNdvi: 'Medie',
    minNdvi: 'Minim',
    maxNdvi: 'Maxim',
  },
  bands: {
    bare: 'sol gol/stres',
    moderate: 'moderată',
    healthy: 'sănătoasă',
  },
  zoneKey: 'zonă cu probleme',
  hiddenKey: 'ascuns de nori, umbră sau zăpadă',
  zones: 'Zone cu probleme: {{area}}',
  zonesText: '{{percent}} din parcelă este mult sub medie.',
  noZones: 'Nu se văd zone cu probleme la această dată.',
  showZone: 'Afișați pe hartă zona de {{area}}',
  smallerZones: 'Zone mai mici: {{number}}',
  curve: 'NDVI de-a lungul sezonului',
  peak: 'Vârf de {{value}} pe {{date}}',
  sowing: 'Semănat',
  harvest: 'Recoltat',
  compare: 'Comparați',
  before: 'Înainte',
  after: 'După',
  changes: {
    meanNdvi: 'NDVI mediu',
    problemAreaHa: 'Suprafață cu probleme',
  },
  unevenGround:
    'O parte din parcelă este ascunsă, deci cele două date nu acoperă chiar același teren.',
  needsTwoDates: 'Comparația cere două date senine',
  sample: 'Exemplu',
  credit: 'Conține date Copernicus Sentinel modificate {{years}}',
  sampleCredit:
    'Aceste imagini sunt exemple și nu arată această parcelă. Cele reale conțin date Copernicus Sentinel modificate.',
  status: {
    waiting: 'Imaginile din satelit se pregătesc după sincronizarea parcelei.',
    preparing:
      'Se pregătesc imaginile din satelit din ultimul an, începând cu cele noi. Puteți părăsi acest ecran.',
    offline:
      'Pe acest telefon nu sunt încă imagini din satelit ale parcelei. Conectați-vă ca să le primiți.',
    failed: 'Unele imagini din satelit ale parcelei nu au putut fi pregătite.',
    'not-set-up': 'Imaginile din satelit nu sunt configurate pe server.',
    none: 'Nicio imagine din satelit din ultimul an nu acoperă parcela. Se caută zilnic imagini noi.',
    'all-cloudy':
      'Toate imaginile de până acum sunt prea înnorate pentru a evalua cultura. Satelitul revine în circa cinci zile.',
  },
};
