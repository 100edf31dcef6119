export default {
  signedInAs: 'Signed in as',
  language: {
    title: 'Language',
    device: 'Device default',
  },
  areaUnit: {
    title: 'Area',
    ha: 'Hectares (ha)',
    ac: 'Acres (ac)',
  },
  tempUnit: {
    title: 'Temperature',
    C: 'Celsius (°C)',
    F: 'Fahrenheit (°F)',
  },
  support: 'Support chat',
  web: {
    title: 'Web version',
    note: 'Advanced tools are available on the web version.',
  },
  sync: {
    now: 'Sync now',
    running: 'Syncing…',
    done: 'Everything is synced',
    nothingWaiting: 'No changes waiting',
    last: 'Last sync: {{time}}',
    never: 'Not synced yet',
    waiting_one: '{{count}} change waiting',
    waiting_other: '{{count}} changes waiting',
    changesOnlyHere_one: '{{count}} change is only on this phone',
    changesOnlyHere_other: '{{count}} changes are only on this phone',
    photosOnlyHere_one: '{{count}} photo is only on this phone',
    photosOnlyHere_other: '{{count}} photos are only on this phone',
  },
  refused: {
    title: 'Refused changes',
    count_one: '{{count}} change was refused',
    count_other: '{{count}} changes were refused',
    why: 'The server did not accept these changes, so they are only on this phone. A new field is refused when the account already holds {{limit}}.',
    none: 'No refused changes',
    take: "Use the server's copy",
    takeQuestion: 'Give up this change?',
    takeWarning:
      "The server's copy replaces yours. If the server has none, yours is deleted, with its seasons or photos.",
    kinds: {
      settings: 'Language and units',
      fields: 'Field',
      seasons: 'Season',
      preferences: 'Rotation setting',
      notes: 'Note',
      photos: 'Photo',
      messages: 'Message to support',
    },
    again: 'The server refused again. Your changes are still on this phone.',
  },
  signOut: {
    label: 'Sign out',
    question: 'Sign out and lose unsent work?',
    warning: 'Signing out clears this phone, and what was not sent cannot be brought back.',
    anyway: 'Sign out anyway',
  },
  delete: {
    label: 'Delete account',
    question: 'Delete your account?',
    warning:
      'All your fields, rotation plans, notes, photos and messages are removed from the server and from this phone. This cannot be undone.',
    confirm: 'Delete everything',
  },
  errors: {
    'no-access':
      'This account is closed on the server. If you began to delete it, choose Delete account again to finish.',
  },
};
