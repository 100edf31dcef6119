export default {
  speech: {
    empty: 'празно',
    plan: 'план',
    sown: 'засято',
    warning: 'предупреждение',
  },
  search: 'Търсете или въведете култура',
  choose: 'Изберете култура',
  none: 'Без култура',
  useOwn: 'Използвай „{{name}}“',
  ownCrop: 'Ваша култура',
  rulesOf: 'Правила: {{name}}',
};
