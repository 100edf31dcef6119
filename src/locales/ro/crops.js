export default {
  speech: {
    empty: 'gol',
    plan: 'plan',
    sown: 'semănat',
    warning: 'avertisment',
  },
  search: 'Căutați sau scrieți o cultură',
  choose: 'Alegeți o cultură',
  none: 'Fără cultură',
  useOwn: 'Folosește „{{name}}”',
  ownCrop: 'Cultură proprie',
  rulesOf: 'Reguli: {{name}}',
};
