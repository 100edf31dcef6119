export default {
  tagline: 'Every field and every season, in one grid',
  email: 'E-mail address',
  emailHint: 'We will mail you a code. New here? The code also opens your free account.',
  sendCode: 'Send code',
  sentTo: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
  code: 'Six-digit code',
  signIn: 'Sign in',
  sendAgain: 'Send a new code',
  sentAgain: 'A new code is on its way.',
  changeEmail: 'Use another address',
  expired:
    'Your sign-in has ended. Sign in with the same address to carry on: your unsent work is kept.',
  errors: {
    'invalid-email': 'Enter a whole e-mail address.',
    'invalid-code': 'Enter the six digits from the mail.',
    'wrong-code': 'That code is wrong. Check it, or ask for a new one.',
    'expired-code': 'That code has expired. Ask for a new one.',
    'too-many-tries': 'Too many wrong tries. Ask for a new code.',
    'mail-failed': 'The mail could not be sent. Check the address and try again.',
  },
};
