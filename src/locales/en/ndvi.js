export default {
  none: 'No NDVI yet',
  dates: 'Satellite dates',
  cloud: '{{percent}} cloud',
  tooCloudy: 'too cloudy',
  availableOnline: 'Available online',
  loading: 'Loading the image…',
  notOnDevice:
    'The image of {{date}} is not on this phone, which keeps the last six months. Connect to open it.',
  notLoaded: 'The image of {{date}} could not be loaded.',
  mostlyHidden:
    'Cloud, shadow or snow hides {{percent}} of the field. These figures cover only the rest.',
  whollyHidden: 'Cloud, shadow or snow hides the whole field. Pick another date.',
  figures: {
    meanNdvi: 'Mean',
    minNdvi: 'Minimum',
    maxNdvi: 'Maximum',
  },
  bands: {
    bare: 'bare/stressed',
    moderate: 'moderate',
    healthy: 'healthy',
  },
  zoneKey: 'problem zone',
  hiddenKey: 'hidden by cloud, shadow or snow',
  zones: 'Problem zones: {{area}}',
  zonesText: '{{percent}} of the field is well below its mean.',
  noZones: 'No problem zones seen on this date.',
  showZone: 'Show the zone of {{area}} on the map',
  smallerZones: 'Smaller zones: {{number}}',
  curve: 'NDVI through the season',
  peak: 'Peak of {{value}} on {{date}}',
  sowing: 'Sowing',
  harvest: 'Harvest',
  compare: 'Compare',
  before: 'Before',
  after: 'After',
  changes: {
    meanNdvi: 'Mean NDVI',
    problemAreaHa: 'Problem area',
  },
  unevenGround: 'Part of the field is hidden, so the two dates do not cover quite the same ground.',
  needsTwoDates: 'Comparing needs two clear dates',
  sample: 'Sample',
  credit: 'Contains modified Copernicus Sentinel data {{years}}',
  sampleCredit:
    'These images are samples, not of this field. Real ones contain modified Copernicus Sentinel data.',
  status: {
    waiting: 'Satellite images are prepared once this field has synced.',
    preparing:
      'Satellite images of the last year are being prepared, newest first. You can leave this screen.',
    offline: 'This phone has no satellite images of this field yet. Connect to get them.',
    failed: 'Some satellite images of this field could not be prepared.',
    'not-set-up': 'Satellite images are not set up on the server.',
    none: 'No satellite image of the last year covers this field. New ones are looked for every day.',
    'all-cloudy':
      'Every image so far is too cloudy to judge the crop. The satellite passes again within about five days.',
  },
};
