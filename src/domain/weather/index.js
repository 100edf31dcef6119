export { isForPlace, isFresh, outlookAt, skyOf } from './outlook.js';
export { RADAR_COLOURS, radarTilesFor, tileBounds, tileKey } from './radarTiles.js';
export { SPRAY_LIMITS, nextSprayWindow, peakRainPct, rateSprayHour } from './spray.js';
