export default {
  speech: {
    empty: 'empty',
    plan: 'plan',
    sown: 'sown',
    warning: 'warning',
  },
  search: 'Search, or type your own crop',
  choose: 'Choose a crop',
  none: 'No crop',
  useOwn: 'Use “{{name}}”',
  ownCrop: 'Your own crop',
  rulesOf: 'Rules: {{name}}',
};
