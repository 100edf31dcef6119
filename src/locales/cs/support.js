export default {
  title: 'Chat s podporou',
  emptyTitle: 'Jak vám můžeme pomoci?',
  emptyText: 'Zeptejte se nebo nám napište, co nefunguje. Naše odpověď se objeví zde.',
  message: 'Vaše zpráva',
  send: 'Odeslat',
  sender: 'Podpora Fieldturn',
  offline: 'Offline — zprávy se odešlou, jakmile budete online',
  notSetUp:
    'Podpora není na serveru nastavena. Vaše zprávy zůstanou uloženy a doručí se po jejím nastavení.',
  states: {
    dirty: 'Čeká na odeslání',
    synced: 'Odesláno',
    conflict: 'Neodesláno: server zprávu odmítl',
  },
  errors: {
    empty: 'Nejprve napište zprávu.',
    'too-long': 'Zpráva může mít nejvýše {{limit}} znaků. Pošlete ji po částech.',
  },
};
