import ipaddr from 'ipaddr.js';

/**
 * Who is calling, for rate limits. Google appends the real address to X-Forwarded-For; the
 * earlier entries are the caller's own words. One IPv6 subscriber holds a whole /64.
 */
export function callerKey(request) {
  const last = request.headers['x-forwarded-for']?.split(',').at(-1).trim();
  if (!last || !ipaddr.isValid(last)) return 'unknown';
  return ipaddr.process(last).toByteArray().slice(0, 8).join('.');
}
