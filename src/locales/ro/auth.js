export default {
  tagline: 'Toate parcelele și sezoanele, într-un singur tabel',
  email: 'Adresă de e-mail',
  emailHint: 'Vă trimitem un cod. Sunteți la prima vizită? Codul vă deschide și contul gratuit.',
  sendCode: 'Trimite codul',
  sentTo: 'Am trimis un cod la {{email}}. Este valabil {{minutes}} minute.',
  code: 'Cod din șase cifre',
  signIn: 'Conectare',
  sendAgain: 'Trimite un cod nou',
  sentAgain: 'Un cod nou este pe drum.',
  changeEmail: 'Folosește altă adresă',
  expired:
    'Conectarea a expirat. Conectați-vă cu aceeași adresă pentru a continua: modificările netrimise sunt păstrate.',
  errors: {
    'invalid-email': 'Introduceți o adresă de e-mail completă.',
    'invalid-code': 'Introduceți cele șase cifre din e-mail.',
    'wrong-code': 'Codul este greșit. Verificați-l sau cereți unul nou.',
    'expired-code': 'Codul a expirat. Cereți unul nou.',
    'too-many-tries': 'Prea multe încercări greșite. Cereți un cod nou.',
    'mail-failed': 'E-mailul nu a putut fi trimis. Verificați adresa și încercați din nou.',
  },
};
