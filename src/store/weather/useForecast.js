import pLimit from 'p-limit';
import { useCallback, useMemo, useState } from 'react';
import { outlookAt } from '../../domain/weather/index.js';
import { useOnline, useRecords, useServices, useWorkspace } from '../context.js';
import { savedForecast, updateForecast, visitField } from './forecasts.js';
import { usePolling } from '../usePolling.js';

/** One field's `outlook`, kept up to date. There is none until something is left to show. */
export function useForecast(field) {
  const services = useServices();
  const { records } = useWorkspace();
  const online = useOnline();
  const saved = useRecords((tables) => savedForecast(tables, field));
  const [now, setNow] = useState(Date.now);
  const [status, setStatus] = useState({ loading: true });
  // One at a time, so that a late reply cannot replace a newer outcome.
  const [inTurn] = useState(() => pLimit(1));

  const update = useCallback(
    (options) =>
      inTurn(async () => {
        setNow(Date.now());
        try {
          await visitField(records, field.id);
          if (online) await updateForecast({ services, records }, field, options);
          setStatus({});
        } catch (error) {
          setStatus({ error });
        }
      }),
    [inTurn, services, records, field, online],
  );
  usePolling(update, 60000);

  const outlook = useMemo(() => saved && outlookAt(saved, now), [saved, now]);

  return {
    ...status,
    outlook: outlook?.days.length || outlook?.hours.length ? outlook : undefined,
    fetchedAt: saved?.fetchedAt,
    refresh: () => update({ force: true }),
  };
}
