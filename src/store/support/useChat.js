import { useCallback, useEffect, useMemo, useState } from 'react';
import { useOnline, useRecords, useServices, useWorkspace } from '../context.js';
import { usePolling } from '../usePolling.js';
import { newestFirst, sendMessage } from './messages.js';

const POLL_MS = 20000;

/** The support chat, newest message first. Answers arrive while it is open. */
export function useChat() {
  const services = useServices();
  const { records, sync } = useWorkspace();
  const online = useOnline();
  const all = useRecords((tables) => tables.messages.all());
  const [notSetUp, setNotSetUp] = useState(false);

  usePolling(
    useCallback(() => online && sync.run(), [online, sync]),
    POLL_MS,
  );

  useEffect(() => {
    if (!online) return;
    services.callFunction('checkSupport').then(
      () => setNotSetUp(false),
      // Any other failure shows on the messages themselves, which go on waiting.
      (error) => setNotSetUp(error.code === 'not-set-up'),
    );
  }, [services, online]);

  return {
    messages: useMemo(() => newestFirst(all), [all]),
    notSetUp,
    send: (text) => sendMessage({ services, records }, text),
  };
}
