export default {
  title: 'Support chat',
  emptyTitle: 'How can we help?',
  emptyText: 'Ask a question or tell us what went wrong. Our answer will appear here.',
  message: 'Your message',
  send: 'Send',
  sender: 'Fieldturn support',
  offline: 'Offline — messages will be sent once you are online',
  notSetUp:
    'Support is not set up on the server. Your messages are kept, and delivered once it is.',
  states: {
    dirty: 'Waiting to send',
    synced: 'Sent',
    conflict: 'Not sent: the server refused it',
  },
  errors: {
    empty: 'Write a message first.',
    'too-long': 'A message holds at most {{limit}} characters. Send it in parts.',
  },
};
