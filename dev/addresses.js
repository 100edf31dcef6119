export const PROJECT_ID = 'demo-fieldturn';
export const HOST = '127.0.0.1';
export const DEV_PORT = 8100;
export const TEST_PORT = 8200;

const SERVERS = [
  'app',
  'auth',
  'firestore',
  'functions',
  'smtp',
  'standins',
  'hub',
  'logging',
  'tasks',
  'eventarc',
  'websocket',
];

/** Every server's port follows from the app's, so a page finds them from its own address. */
export const portsFrom = (appPort) =>
  Object.fromEntries(SERVERS.map((name, i) => [name, Number(appPort) + i]));
