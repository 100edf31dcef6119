import { once } from 'node:events';
import express from 'express';
import { HOST } from '../../../dev/addresses.js';
import { computeScenes } from '../../../functions/src/imagery/index.js';

/** Serves Express handlers on a free loopback port. */
export async function serve(...handlers) {
  const server = express().use(handlers.flat()).listen(0, HOST);
  await once(server, 'listening');
  const close = () => server.close().closeAllConnections();
  return { url: `http://${HOST}:${server.address().port}`, close };
}

/** Every scene that a catalogue has for these fields, and the problems met on the way. */
export async function computeAll(catalogUrl, fields, options) {
  const result = { scenes: [], problems: [] };
  const scenes = computeScenes(fields, {
    catalogUrl,
    collection: 'sentinel-2-l2a',
    from: '2015-01-01',
    to: '2100-01-01',
    onProblem: (problem) => result.problems.push(problem),
    ...options,
  });
  for await (const scene of scenes) result.scenes.push(scene);
  return result;
}
