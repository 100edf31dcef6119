import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../store/context.js';

/**
 * Gives `onFix` the phone's [lon, lat] on `locate()`, and `atOnce` too if that needs no prompt.
 * `permission` is null until it is known. After `cancel()`, a late fix is ignored.
 */
export function useGpsFix({ atOnce, withinMetres, onFix }) {
  const { location, onForeground, openSettings } = useServices();
  const [permission, setPermission] = useState(null);
  const [search, setSearch] = useState({});
  const latest = useRef(0);

  async function locate() {
    const own = ++latest.current;
    setSearch({ busy: true });
    const { position, error } = await location.position({ withinMetres }).then(
      (found) => ({ position: found }),
      (failure) => ({ error: failure }),
    );
    const denied = error?.code === 'location-denied';
    setPermission(denied ? 'denied' : 'granted');
    if (own !== latest.current) return;
    setSearch(denied ? {} : { error });
    if (position) onFix(position);
  }

  function cancel() {
    latest.current += 1;
    setSearch({});
  }

  const allow = async () => ((await location.canAsk()) ? locate() : openSettings());

  const onPermission = useEffectEvent((status) => {
    setPermission(status);
    if (atOnce && status === 'granted' && latest.current === 0) locate();
  });

  // The user may come back from the phone's settings with another answer.
  useEffect(() => {
    const read = () =>
      location
        .permission()
        .catch(() => 'undetermined')
        .then((status) => onPermission(status));
    read();
    const wake = onForeground(read);
    return () => wake.remove();
  }, [location, onForeground]);

  return { permission, ...search, locate, cancel, allow };
}
