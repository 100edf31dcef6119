import dayjs from 'dayjs';
import { registerRootComponent } from 'expo';
import { App } from '../App.js';
import { onForeground } from '../src/services/device/foreground.js';
import { createSession } from '../src/store/session.js';
import { generateFarm } from './demo/generateFarm.js';
import { saveFarm } from './demo/saveFarm.js';
import { hideDevNotice, showDevNotice } from './devNotice.js';
import { DevPanel } from './DevPanel.jsx';
import { emulatedFirebase } from './emulatedFirebase.js';
import { openInbox } from './inbox.js';
import { localMediaStore } from './localMediaStore.js';

const DEMO_EMAIL = 'demo@fieldturn.example';

/** What both dev entries share: the emulators, the mailed code on screen, and the demo farm. */
export function startDevApp({ host, ports, persistence, platformServices }) {
  const inbox = openInbox({ host, ports });
  const firebase = emulatedFirebase({ host, ports, persistence });

  async function requestCode(email, language) {
    await firebase.auth.requestCode(email, language);
    showDevNotice('Mailed code', await inbox.codeFor(email));
  }

  const services = {
    ...platformServices,
    ...firebase,
    auth: { ...firebase.auth, requestCode },
    onForeground,
    mediaStore: localMediaStore(platformServices),
  };
  const session = createSession(services);
  session.subscribe((state, before) => state.status !== before.status && hideDevNotice());

  async function signIn(email) {
    const opened = new Promise((resolve) => {
      const stop = session.subscribe(({ workspace }) => {
        if (!workspace) return;
        stop();
        resolve(workspace);
      });
    });
    await inbox.signIn(firebase.auth, email);
    return opened;
  }

  function addFarm(options) {
    const today = dayjs().format('YYYY-MM-DD');
    return saveFarm(session.getState().workspace, generateFarm({ today, ...options }), today);
  }

  async function openDemoFarm() {
    const { records, sync } = await signIn(DEMO_EMAIL);
    const { failure } = await sync.run();
    if (failure) throw failure;
    if (!records.getState().fields.all().length) await addFarm();
  }

  registerRootComponent(() => (
    <>
      <App services={services} session={session} />
      <DevPanel session={session} openDemoFarm={openDemoFarm} />
    </>
  ));

  return { services, session, signIn, addFarm };
}
