import { useEffect, useEffectEvent, useState } from 'react';
import { planRotation } from '../../domain/rotation/index.js';

// Lets a slider or a typed number come to rest before the plan is made again.
const SETTLE_MS = 250;

/** The latest `{ plan, years }` or `{ error }`. It stays in view while the next one is `working`. */
export function usePlan(farm, options) {
  const [result, setResult] = useState(null);
  const delay = useEffectEvent(() => (result ? SETTLE_MS : 0));

  useEffect(() => {
    const outdated = new AbortController();
    const { signal } = outdated;
    const finish = (outcome) => signal.aborted || setResult({ farm, options, ...outcome });
    const start = () =>
      planRotation(farm, { ...options, signal }).then(
        (plan) => finish({ plan }),
        (error) => finish({ error }),
      );
    const timer = setTimeout(start, delay());
    return () => {
      clearTimeout(timer);
      outdated.abort();
    };
  }, [farm, options]);

  const working = result?.farm !== farm || result.options !== options;
  return {
    plan: result?.plan,
    error: working ? null : result.error,
    years: result?.options.years ?? options.years,
    working,
  };
}
