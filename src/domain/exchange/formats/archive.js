import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { sumBy } from '../../collect.js';
import { checkUnpackedSize } from '../limits.js';
import { orDamaged } from './damaged.js';

const BYTES_PER_PUSH = 16384;

// `unzipSync` would inflate on past the size that an entry declares, and cut it short in silence.
function unpackAsDeclared(bytes, entries) {
  const parts = new Map(entries.map((entry) => [entry.name, new Uint8Array(entry.originalSize)]));
  const unfinished = new Set(parts.keys());

  const unzip = new Unzip((file) => {
    const part = parts.get(file.name);
    if (!part) return;
    let filled = 0;
    file.ondata = (error, chunk) => {
      if (error) throw error;
      part.set(chunk, filled);
      filled += chunk.length;
      if (filled === part.length) unfinished.delete(file.name);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += BYTES_PER_PUSH)
    unzip.push(bytes.subarray(at, at + BYTES_PER_PUSH), at + BYTES_PER_PUSH >= bytes.length);

  if (unfinished.size) throw new RangeError('An entry is shorter than it declares');
  return Object.fromEntries(parts);
}

/** Lists a zip without unpacking it, so that its size can be refused first. */
export async function openArchive(bytes) {
  const entries = [];
  await orDamaged(() => unzipSync(bytes, { filter: (entry) => void entries.push(entry) }));
  const named = (pattern) =>
    entries.filter(({ name }) => pattern.test(name) && !name.startsWith('__MACOSX/'));

  return {
    has: (pattern) => named(pattern).length > 0,

    unpack(pattern) {
      checkUnpackedSize(sumBy(named(pattern), (entry) => entry.originalSize));
      return orDamaged(() => unpackAsDeclared(bytes, named(pattern)));
    },
  };
}
