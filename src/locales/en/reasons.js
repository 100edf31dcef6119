export default {
  text: {
    break:
      '{{earlierCrop}} in {{earlierYear}} is too recent: its pests and diseases are still in the soil, so the crop may return in {{returnYear}}.',
    'ideal-break':
      '{{earlierCrop}} in {{earlierYear}} is still rather recent: its diseases last long in the soil, so the crop is safer from {{returnYear}}.',
    run: '{{crop}} for {{run}} years running builds up diseases, pests and weeds; after a break it may return in {{returnYear}}.',
    repeat:
      '{{crop}} for {{run}} years running usually yields less, as diseases and pests carry over; after a break it does better in {{returnYear}}.',
    'old-stand':
      '{{crop}} would be in year {{run}}, when a stand thins and lets weeds in; once ploughed, it may return in {{returnYear}}.',
    'timing-warning':
      '{{crop}} must be sown before the crop ahead of it ({{earlierCrop}}) is harvested; it fits from {{returnYear}}, after an earlier harvest.',
    'timing-hint':
      '{{crop}} can be sown in time only if the crop ahead of it ({{earlierCrop}}) comes off early; it is safer from {{returnYear}}, after another crop.',
    'predecessor-warning':
      '{{crop}} should not follow the crop ahead of it ({{earlierCrop}}) because of {{risk}}; it fits from {{returnYear}}.',
    'predecessor-hint':
      '{{crop}} does less well after the crop ahead of it ({{earlierCrop}}) because of {{risk}}; it fits better from {{returnYear}}.',
    disease:
      '{{crop}} shares {{risk}} with the crop of {{earlierYear}} ({{earlierCrop}}), so it is safer from {{returnYear}}.',
    fusarium:
      '{{crop}} after maize risks Fusarium ear blight, so plough the stubble in or wait until {{returnYear}}.',
    'ruled-out': '{{crop}} is ruled out on this field until you allow it again.',
    share:
      '{{crop}}: {{share}} of the arable land, and above {{limit}} the breaks are hard to keep in later seasons.',
  },
  brief: {
    break: 'Here in {{earlierYear}} · needs a break until {{returnYear}}',
    'ideal-break': 'Here in {{earlierYear}} · safer from {{returnYear}}',
    run: '{{run}} years running · needs a break until {{returnYear}}',
    repeat: '{{run}} years running · usually yields less',
    'old-stand': 'Year {{run}} of the stand · past its best',
    'timing-warning': '{{earlierCrop}} is harvested too late for it',
    'timing-hint': '{{earlierCrop}} may be harvested too late for it',
    'predecessor-warning': '{{earlierCrop}} should not come before it',
    'predecessor-hint': '{{earlierCrop}} is a poor crop before it',
    disease: '{{earlierCrop}} in {{earlierYear}} · risk of {{risk}}',
    'ruled-out': 'Ruled out on this field',
    share: '{{share}} of the arable land · advised up to {{limit}}',
    'later-warning': 'Clashes with {{year}}: {{crop}}',
    'later-hint': 'Not ideal before {{year}}: {{crop}}',
  },
  risks: {
    sclerotinia: 'Sclerotinia rot',
    clubroot: 'clubroot',
    'foot-rot': 'legume foot rot',
    'take-all': 'take-all',
    fusarium: 'Fusarium ear blight',
    'beet-nematode': 'beet cyst nematode',
    broomrape: 'broomrape',
    other: 'diseases, pests or the state of the soil',
  },
  groups: {
    cereals: 'Straw cereals',
    brassicasAndBeet: 'Brassicas and beet',
    legumes: 'Grain legumes',
    oilseeds: 'Rape, sunflower and soybean',
  },
  why: {
    stays: 'Stays in place',
    stand: 'The stand has not run its course',
    habit: 'You often grow it after {{crop}}',
    again: 'You often grow it again',
    target: '{{area}} under target',
    predecessor: '{{crop}} is a good crop before it',
    next: '{{crop}} follows it well',
    rested_one: '{{count}} season since it last grew here',
    rested_other: '{{count}} seasons since it last grew here',
    grown: 'Already grown on your farm',
    clear: 'No rotation warnings',
  },
};
