export default {
  use: 'Use this plan',
  working: 'Planning…',
  redo: 'Redo existing plans',
  fields: 'Fields to plan',
  all: 'All',
  none: 'None',
  allPlanned:
    'These seasons are already planned. Redo the existing plans, or choose other seasons or fields.',
  nothingToFill: 'There is no empty cell to fill. Choose other seasons or fields.',
  cellsFilled_one: 'cell filled',
  cellsFilled_other: 'cells filled',
  newWarnings: 'new warnings',
  onTarget: 'on target',
  areas: 'Target areas',
  eachSeason: 'Each season',
  total: '{{total}} of {{land}}',
  balance: {
    even: 'All shared out',
    over: '{{area}} too much',
    under: '{{area}} left',
  },
  fit: 'Fit to land',
  planned: 'Planned: {{area}}',
  notAnArea: 'Type an area, such as {{example}}',
  usualAreas: 'Usual areas',
  leaveSpare: 'Leave the rest empty',
  staysInPlace: 'That crop stays in place, so it has no target. Set it on its fields in the grid.',
  showAll: 'Show all ({{total}})',
  tapForWhy: 'Tap a field to see why',
  staysEmpty: 'Stays empty',
  missed: {
    title: 'Why targets are missed',
    'over-land': '{{years}}: the targets add up to {{area}} more than the land.',
    'under-land':
      '{{years}}: the targets add up to {{area}} less than the land, so crops get more where they can.',
    'no-room': '{{crop}}: only {{area}} can take it in {{years}} without a warning.',
    'already-filled':
      '{{crop}}: filled cells and young stands already give it {{area}} in {{years}}.',
    contested:
      '{{crop}}: {{area}} short in {{years}}, as the fields that suit it are needed for other crops or seasons.',
    'takes-rest': 'Land that other crops cannot use goes to: {{crops}}.',
    'whole-fields': '{{crops}}: fields are not split, and whole ones do not add up to the target.',
  },
  sound: {
    title: 'Why this plan is sound',
    breaks: 'Every new crop keeps its break, and none runs too many years.',
    timing: 'None follows a crop that is harvested too late or should not come before it.',
    predecessors: 'Preceding crops: {{good}} good, {{acceptable}} acceptable, {{poor}} poor.',
  },
  untouched: {
    title: 'What it leaves alone',
    'no-sound-crop_one':
      '{{count}} cell stays empty, as every target crop would raise a warning there. Add a crop to fill it.',
    'no-sound-crop_other':
      '{{count}} cells stay empty, as every target crop would raise a warning there. Add a crop to fill them.',
    'no-targets_one': '{{count}} cell stays empty, as its season has no target areas.',
    'no-targets_other': '{{count}} cells stay empty, as their season has no target areas.',
    spare_one: '{{count}} cell is not needed for the targets.',
    spare_other: '{{count}} cells are not needed for the targets.',
    stays_one: '{{count}} field keeps its permanent crop.',
    stays_other: '{{count}} fields keep their permanent crop.',
    'own-crop_one':
      '{{count}} field was last under a crop of your own. Tick it in the list of fields to plan it too.',
    'own-crop_other':
      '{{count}} fields were last under a crop of your own. Tick them in the list of fields to plan them too.',
  },
  whyEmpty: {
    'no-sound-crop': 'No target crop can go here without a warning',
    'no-targets': 'This season has no target areas',
    spare: 'The targets do not need this field',
  },
  errors: {
    'bad-target': 'A saved target is not an area. Type it again, or go back to the usual areas.',
  },
  unrecorded:
    'No crop is entered for {{year}} on {{area}}. Enter what is already sown first, so that the plan follows on from it.',
};
