import { unzipSync } from 'fflate';
import { sumBy } from '../../collect.js';
import { checkUnpackedSize } from '../limits.js';
import { orDamaged } from './damaged.js';

/** Lists a zip without unpacking it, so that its size can be refused first. */
export async function openArchive(bytes) {
  const entries = [];
  await orDamaged(() => unzipSync(bytes, { filter: (entry) => void entries.push(entry) }));
  const fits = (pattern) => (entry) =>
    pattern.test(entry.name) && !entry.name.startsWith('__MACOSX/');

  return {
    has: (pattern) => entries.some(fits(pattern)),

    unpack(pattern) {
      const filter = fits(pattern);
      checkUnpackedSize(
        sumBy(entries.filter(filter), (entry) => Math.max(entry.size, entry.originalSize)),
      );
      return orDamaged(() => unzipSync(bytes, { filter }));
    },
  };
}
