import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { startMailServer } from './mail.js';

/** The outside services that the functions call, each speaking its real protocol. */
export async function startStandinServers({ ports, host }) {
  const app = express().use(cors());
  app.use('/inbox', await startMailServer(ports.smtp));
  await once(app.listen(ports.standins, host), 'listening');
}
