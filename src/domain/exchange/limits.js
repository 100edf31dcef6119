import { codedError } from '../codedError.js';

const MEGABYTE = 1024 * 1024;

export const FILE_LIMITS = { fileMb: 20, unpackedMb: 50, rows: 500_000, cells: 5_000_000 };

export function checkFileSize(bytes) {
  if (bytes > FILE_LIMITS.fileMb * MEGABYTE)
    throw codedError('file-too-large', { limit: FILE_LIMITS.fileMb });
}

export function checkUnpackedSize(bytes) {
  if (bytes > FILE_LIMITS.unpackedMb * MEGABYTE)
    throw codedError('unpacked-too-large', { limit: FILE_LIMITS.unpackedMb });
}

export function checkSheetSize({ rows, cells }) {
  if (rows > FILE_LIMITS.rows || cells > FILE_LIMITS.cells) throw codedError('too-many-cells');
}
