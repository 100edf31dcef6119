export default {
  tagline: 'Všechna pole a sezóny v jedné tabulce',
  email: 'E-mailová adresa',
  emailHint: 'Pošleme vám kód. Jste tu poprvé? Kód vám zároveň založí účet zdarma.',
  sendCode: 'Poslat kód',
  sentTo: 'Poslali jsme kód na {{email}}. Platí {{minutes}} minut.',
  code: 'Šestimístný kód',
  signIn: 'Přihlásit se',
  sendAgain: 'Poslat nový kód',
  sentAgain: 'Nový kód je na cestě.',
  changeEmail: 'Použít jinou adresu',
  expired:
    'Přihlášení skončilo. Přihlaste se stejnou adresou a pokračujte: neodeslaná práce zůstala uložena.',
  errors: {
    'invalid-email': 'Zadejte celou e-mailovou adresu.',
    'invalid-code': 'Zadejte šest číslic z e-mailu.',
    'wrong-code': 'Kód není správný. Zkontrolujte ho, nebo si vyžádejte nový.',
    'expired-code': 'Platnost kódu vypršela. Vyžádejte si nový.',
    'too-many-tries': 'Příliš mnoho chybných pokusů. Vyžádejte si nový kód.',
    'mail-failed': 'E-mail se nepodařilo odeslat. Zkontrolujte adresu a zkuste to znovu.',
  },
};
