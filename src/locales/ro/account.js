export default {
  signedInAs: 'Conectat ca',
  language: {
    title: 'Limbă',
    device: 'Ca pe dispozitiv',
  },
  areaUnit: {
    title: 'Suprafață',
    ha: 'Hectare (ha)',
    ac: 'Acri (ac)',
  },
  tempUnit: {
    title: 'Temperatură',
    C: 'Celsius (°C)',
    F: 'Fahrenheit (°F)',
  },
  support: 'Chat de asistență',
  web: {
    title: 'Versiunea web',
    note: 'Instrumentele avansate sunt disponibile în versiunea web.',
  },
  sync: {
    now: 'Sincronizați acum',
    running: 'Se sincronizează…',
    done: 'Totul este sincronizat',
    nothingWaiting: 'Nicio modificare în așteptare',
    last: 'Ultima dată: {{time}}',
    never: 'Încă nesincronizat',
    waiting_one: '{{count}} modificare în așteptare',
    waiting_few: '{{count}} modificări în așteptare',
    waiting_other: '{{count}} de modificări în așteptare',
    changesOnlyHere_one: '{{count}} modificare este doar pe acest telefon',
    changesOnlyHere_few: '{{count}} modificări sunt doar pe acest telefon',
    changesOnlyHere_other: '{{count}} de modificări sunt doar pe acest telefon',
    photosOnlyHere_one: '{{count}} fotografie este doar pe acest telefon',
    photosOnlyHere_few: '{{count}} fotografii sunt doar pe acest telefon',
    photosOnlyHere_other: '{{count}} de fotografii sunt doar pe acest telefon',
  },
  refused: {
    title: 'Modificări refuzate',
    count_one: '{{count}} modificare a fost refuzată',
    count_few: '{{count}} modificări au fost refuzate',
    count_other: '{{count}} de modificări au fost refuzate',
    why: 'Serverul nu a acceptat aceste modificări, așa că ele sunt doar pe acest telefon. O parcelă nouă este refuzată când contul are deja {{limit}}.',
    none: 'Nicio modificare refuzată',
    take: 'Folosiți copia de pe server',
    takeQuestion: 'Renunțați la această modificare?',
    takeWarning:
      'Copia de pe server o înlocuiește pe a dvs. Dacă serverul nu are niciuna, a dvs. se șterge, cu sezoanele sau fotografiile ei.',
    kinds: {
      settings: 'Limbă și unități',
      fields: 'Parcelă',
      seasons: 'Sezon',
      preferences: 'Setare a rotației',
      notes: 'Notiță',
      photos: 'Fotografie',
      messages: 'Mesaj către asistență',
    },
    again: 'Serverul a refuzat din nou. Modificările rămân pe acest telefon.',
  },
  signOut: {
    label: 'Deconectare',
    question: 'Vă deconectați și pierdeți ce nu s-a trimis?',
    warning:
      'Deconectarea șterge datele de pe acest telefon, iar ce nu s-a trimis nu mai poate fi recuperat.',
    anyway: 'Deconectați-mă oricum',
  },
  delete: {
    label: 'Ștergeți contul',
    question: 'Ștergeți contul?',
    warning:
      'Toate parcelele, planurile de rotație, notițele, fotografiile și mesajele dvs. se șterg de pe server și de pe acest telefon. Acțiunea nu poate fi anulată.',
    confirm: 'Ștergeți tot',
  },
  errors: {
    'no-access':
      'Acest cont este închis pe server. Dacă ați început să îl ștergeți, alegeți din nou „Ștergeți contul” pentru a termina.',
  },
};
