import { Buffer } from 'node:buffer';

const encoded = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** A `fetch` that lets this user sign in. Every other request fails as it would with no signal. */
export function signInOnly({ uid, email }) {
  const iat = Math.floor(Date.now() / 1000);
  const idToken = `${encoded({ alg: 'RS256' })}.${encoded({ sub: uid, iat, exp: iat + 3600 })}.${'s'.repeat(2100)}`;
  const replies = {
    requestCode: { result: {} },
    verifyCode: { result: { token: 'custom-token' } },
    'accounts:signInWithCustomToken': { idToken, refreshToken: 'refresh', expiresIn: '3600' },
    'accounts:lookup': { users: [{ localId: uid, email }] },
  };
  return jest.fn(async (url) => {
    const body = replies[new URL(url).pathname.split('/').at(-1)];
    if (!body) throw new TypeError('Network request failed');
    return { ok: true, status: 200, json: async () => body };
  });
}
