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
  const current = () => store.getState().workspace;
  const inTurn = pLimit(1);
  const orFail = (work) =>
    inTurn(work).catch((failure) => store.setState({ status: 'failed', failure }));

  async function enter({ uid, email, leaving }) {
    if (current()?.user.uid === uid) return;
    await current()?.close();
    store.setState({ workspace: null });
    const workspace = await openWorkspace(services, { uid, email });
    store.setState({ status: 'signedIn', workspace, expiredEmail: null });
    if (leaving) stayIfSyncWorks(workspace);
    workspace.sync.run();
  }

  // Noted on disk, so that the phone is still cleared if the app is cut off as the sign-in ends.
  const noteLeaving = ({ user }) => remembered.remember({ ...user, leaving: true });

  /** A sync that works shows that leaving came to nothing. */
  function stayIfSyncWorks(workspace) {
    const stop = workspace.sync.subscribe(({ running, failure }) => {
      if (running || failure) return;
      stop();
      orFail(() => current() === workspace && remembered.remember(workspace.user));
    });
  }

  async function exit({ erase }) {
    const workspace = current();
    try {
      await (erase ? workspace?.erase() : workspace?.close());
      await remembered.forget();
    } finally {
      const expiredEmail = erase ? null : (workspace?.user.email ?? null);
      store.setState({ status: 'signedOut', workspace: null, expiredEmail });
    }
  }

  async function follow(user) {
    // When the sign-in ended by itself, the records stay on disk for the same user's return.
    if (!user) return exit({ erase: (await remembered.read())?.leaving });
    if (current()?.user.uid !== user.uid) await remembered.remember(user);
    await enter(user);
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
      if (!current()) return;
      // A full disk must not keep anyone signed in.
      await noteLeaving(current()).catch(() => {});
      await services.auth.signOut();
      await exit({ erase: true });
    });

  async function deleteAccount() {
    const workspace = current();
    // Only a device can remove uploads, so it must first learn of those from other devices.
    // An account that is already half deleted gives no access, and has none left.
    const { failure } = await workspace.sync.run();
    if (failure && failure.code !== 'no-access') throw failure;
    await workspace.sync.between(async () => {
      await workspace.photoUploads.removeAllUploads();
      await noteLeaving(workspace);
      stayIfSyncWorks(workspace);
      await services.auth.deleteAccount();
      if (current() === workspace) await signOut();
    });
  }

  const syncNow = () => current()?.sync.run();
  services.onForeground(syncNow);
  services.network.watch((online) => {
    const reconnected = online && !store.getState().online;
    store.setState({ online });
    if (reconnected) syncNow();
  });

  return { ...store, started: start(), retry: start, signOut, deleteAccount };
}
