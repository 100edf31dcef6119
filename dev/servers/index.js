import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { forecastServer } from './forecast.js';
import { imageryServer } from './imagery/index.js';
import { startMailServer } from './mail.js';
import { radarServer } from './radar.js';

/** The outside services that the functions call, each speaking its real protocol. */
export async function startStandinServers({ ports, host }) {
  const app = express().use(cors());
  app.use('/inbox', await startMailServer(ports.smtp));
  app.use('/imagery', imageryServer());
  app.use('/forecast', forecastServer());
  app.use('/radar', radarServer());
  await once(app.listen(ports.standins, host), 'listening');
}
