import path from 'node:path';

const SAMPLES_DIR = process.env.SAMPLES_DIR;

export const hasSamples = Boolean(SAMPLES_DIR);
export const samplePath = (...parts) => path.resolve(SAMPLES_DIR, ...parts);

/** Options for a `node:test` test that reads real data. */
export const needsSamples = { skip: !hasSamples && 'SAMPLES_DIR is not set' };
