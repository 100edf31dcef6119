/** Reads the dev mail server. */
export function openInbox({ host, ports }) {
  async function mailFor(to = '') {
    const reply = await fetch(
      `http://${host}:${ports.standins}/inbox?to=${encodeURIComponent(to)}`,
    );
    return reply.json();
  }

  const codeFor = async (to) => (await mailFor(to))[0]?.text.match(/^\d{6}$/m)?.[0];

  /** Goes through the real sign-in, reading the code from the mail. */
  async function signIn(auth, email) {
    await auth.requestCode(email, 'en');
    await auth.verifyCode(email, await codeFor(email));
  }

  return { mailFor, codeFor, signIn };
}
