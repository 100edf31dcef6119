import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../store/context.js';

/**
 * Gives `onFix` the phone's [lon, lat] on `locate()`, and `atOnce` too if that needs no prompt.
 * `permission` is null until it is known. After `cancel()`, a late fix is ignored.
 */
export function useGpsFix({ atOnce, onFix }) {
  const { location } = useServices();
  const [permission, setPermission] = useState(null);
  const [search, setSearch] = useState({});
  const latest = useRef(0);

  async function locate() {
    const own = ++latest.current;
    setSearch({ busy: true });
    const { position, error } = await location.position().then(
      (found) => ({ position: found }),
      (failure) => ({ error: failure }),
    );
    const denied = error?.code === 'location-denied';
    if (denied) setPermission('denied');
    if (own !== latest.current) return;
    setSearch(denied ? {} : { error });
    if (position) onFix(position);
  }

  function cancel() {
    latest.current += 1;
    setSearch({});
  }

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
    const wake = AppState.addEventListener('change', (state) => state === 'active' && read());
    return () => wake.remove();
  }, [location]);

  return { permission, ...search, locate, cancel };
}
