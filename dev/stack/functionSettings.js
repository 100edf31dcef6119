import { HOST } from '../addresses.js';

export const DEV_SECRETS = { SIGNIN_SECRET: 'development-only', SMTP_PASSWORD: 'development-only' };

/** The functions' settings, pointed at the servers in dev/. */
export function functionSettings(ports) {
  const standins = `http://${HOST}:${ports.standins}`;
  return {
    SMTP_HOST: HOST,
    SMTP_PORT: ports.smtp,
    MAIL_FROM: 'Fieldturn <signin@fieldturn.example>',
    SUPPORT_EMAIL: 'support@fieldturn.example',
    STAC_URL: `${standins}/imagery`,
    STAC_COLLECTION: 'sentinel-2-l2a',
    FORECAST_URL: `${standins}/forecast`,
    RADAR_INDEX_URL: `${standins}/radar/public/weather-maps.json`,
  };
}
