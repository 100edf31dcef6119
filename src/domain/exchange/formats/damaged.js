import { codedError } from '../../codedError.js';

/** Runs a library's parser. Whatever it throws means that the file is damaged. */
export async function orDamaged(parse) {
  try {
    return await parse();
  } catch (cause) {
    throw codedError('damaged', {}, cause);
  }
}
