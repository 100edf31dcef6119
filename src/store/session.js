import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { lastUser } from '../services/storage/lastUser.js';
import { openWorkspace } from './workspace.js';

/**
 * Who is signed in, with their workspace. `status` is starting, signedOut, signedIn or failed.
 * An entry point makes one session, so that screens and background work share a store.
 */
export function createSession(services) {
  const remembered = lastUser(services.storage);
  const store = createStore(() => ({
    status: 'starting',
    workspace: null,
    expiredEmail: null,
    failure: null,
    online: true,
  }));
  const inTurn = pLimit(1);
  const orFail = (work) =>
    inTurn(work).catch((failure) => store.setState({ status: 'failed', failure }));

  async function enter(user) {
    const current = store.getState().workspace;
    if (current?.user.uid === user.uid) return;
    await current?.close();
    const workspace = await openWorkspace(services, user);
    store.setState({ status: 'signedIn', workspace, expiredEmail: null });
    workspace.sync.run();
  }

  async function follow(user) {
    const current = store.getState().workspace;
    if (user) {
      if (current?.user.uid !== user.uid) await remembered.remember(user);
      return enter(user);
    }
    // The sign-in ended by itself. The records stay on disk for the same user's return.
    store.setState({ status: 'signedOut', workspace: null, expiredEmail: current?.user.email });
    await current?.close();
    await remembered.forget();
  }

  let stopWatching;

  async function start() {
    stopWatching?.();
    await orFail(async () => {
      const user = await remembered.read();
      if (user) await enter(user);
    });
    stopWatching = services.auth.watch((user) => orFail(() => follow(user)));
  }

  const signOut = () =>
    inTurn(async () => {
      const { workspace } = store.getState();
      await services.auth.signOut();
      await remembered.forget();
      await workspace.erase();
      store.setState({ status: 'signedOut', workspace: null });
    });

  const syncNow = () => store.getState().workspace?.sync.run();
  services.onForeground(syncNow);
  services.network.watch((online) => {
    const reconnected = online && !store.getState().online;
    store.setState({ online });
    if (reconnected) syncNow();
  });

  return { ...store, started: start(), retry: start, signOut };
}
