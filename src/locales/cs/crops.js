export default {
  speech: {
    empty: 'prázdné',
    plan: 'plán',
    sown: 'zaseto',
    warning: 'varování',
  },
  search: 'Hledejte nebo zadejte vlastní',
  choose: 'Vyberte plodinu',
  none: 'Bez plodiny',
  useOwn: 'Použít „{{name}}“',
  ownCrop: 'Vaše vlastní plodina',
  rulesOf: 'Pravidla: {{name}}',
};
