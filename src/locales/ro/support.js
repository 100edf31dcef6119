export default {
  title: 'Chat de asistență',
  emptyTitle: 'Cu ce vă putem ajuta?',
  emptyText: 'Puneți o întrebare sau spuneți-ne ce nu a mers. Răspunsul nostru va apărea aici.',
  message: 'Mesajul dvs.',
  send: 'Trimiteți',
  sender: 'Asistența Fieldturn',
  offline: 'Offline — mesajele vor fi trimise când sunteți online',
  notSetUp:
    'Asistența nu este configurată pe server. Mesajele dvs. sunt păstrate și vor fi livrate după configurare.',
  states: {
    dirty: 'Așteaptă trimiterea',
    synced: 'Trimis',
    conflict: 'Netrimis: serverul l-a refuzat',
  },
  errors: {
    empty: 'Scrieți mai întâi un mesaj.',
    'too-long': 'Un mesaj poate avea cel mult {{limit}} de caractere. Trimiteți-l pe bucăți.',
  },
};
