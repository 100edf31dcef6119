import { CODE_MINUTES, LANGUAGES } from '@fieldturn/contract';

const WORDS = {
  en: {
    subject: 'Your Fieldturn sign-in code',
    valid: `It works once, for ${CODE_MINUTES} minutes.`,
    ignore: 'If you did not ask for it, ignore this message.',
  },
  bg: {
    subject: 'Вашият код за вход във Fieldturn',
    valid: `Важи еднократно, за ${CODE_MINUTES} минути.`,
    ignore: 'Ако не сте го поискали, пренебрегнете това писмо.',
  },
  cs: {
    subject: 'Váš přihlašovací kód do aplikace Fieldturn',
    valid: `Platí jednou, po dobu ${CODE_MINUTES} minut.`,
    ignore: 'Pokud jste o něj nežádali, tuto zprávu ignorujte.',
  },
  ro: {
    subject: 'Codul dvs. de conectare la Fieldturn',
    valid: `Este valabil o singură dată, timp de ${CODE_MINUTES} minute.`,
    ignore: 'Dacă nu l-ați cerut, ignorați acest mesaj.',
  },
};

export function codeMail(code, language) {
  const { subject, valid, ignore } = WORDS[LANGUAGES.includes(language) ? language : 'en'];
  return { subject, text: `${subject}:\n\n${code}\n\n${valid}\n${ignore}\n` };
}
