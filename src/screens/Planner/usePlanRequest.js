import { useCallback, useMemo, useState } from 'react';
import { meanAreas, targetsFrom, yearsCovered } from '../../domain/planning/areas.js';
import { firstOffer } from '../../domain/planning/years.js';
import { outlinePlan } from '../../domain/rotation/index.js';
import { awaitsSowing } from '../../domain/seasons/index.js';
import { useToday } from '../../store/today.js';

/** What the user has `chosen`, and the planner's `options` that follow from it. */
export function usePlanRequest(farm) {
  const today = useToday();
  const [offer] = useState(() => firstOffer(farm, today));
  const [initial] = useState(() => ({
    years: offer.years,
    include: {},
    redo: false,
    leaveSpare: false,
    ownTargets: farm.preferences.targets,
  }));
  const [chosen, setChosen] = useState(initial);
  const { years, include, redo, leaveSpare, ownTargets } = chosen;

  const plans = useMemo(
    () =>
      farm.seasons.filter((season) => years.includes(season.year) && awaitsSowing(season, today)),
    [farm, years, today],
  );
  const scope = useMemo(
    () => ({ years, include, redo: redo ? plans : [] }),
    [years, include, redo, plans],
  );
  const outline = useMemo(() => outlinePlan(farm, { ...scope, today }), [farm, scope, today]);
  const targets = useMemo(() => targetsFrom(ownTargets, outline), [ownTargets, outline]);
  const hasSpare = outline.land.some((land) => meanAreas(targets, [land]).excessHa < 0);
  const options = useMemo(
    () => ({ ...scope, targets, leaveSpare: leaveSpare && hasSpare }),
    [scope, targets, leaveSpare, hasSpare],
  );

  const [wrongAreas, setWrongAreas] = useState(0);
  const noteWrongArea = useCallback(() => {
    setWrongAreas((count) => count + 1);
    return () => setWrongAreas((count) => count - 1);
  }, []);

  // The usual areas are never saved, so that they follow the farm as it grows.
  function targetsToSave() {
    const edited = years.filter((year) => ownTargets[year] !== initial.ownTargets[year]);
    if (!edited.length) return [];
    const covered = yearsCovered(outline.land, outlinePlan(farm, { years }).land);
    return edited
      .filter((year) => covered.includes(year))
      .map((year) => ({ kind: 'targets', key: year, value: ownTargets[year] }));
  }

  return {
    chosen,
    choose: (changes) => setChosen((current) => ({ ...current, ...changes })),
    outline,
    options,
    hasSpare,
    noteWrongArea,
    hasWrongArea: wrongAreas > 0,
    unrecorded: offer.unrecorded,
    hasPlans: plans.length > 0,
    isEdited: ownTargets !== initial.ownTargets || include !== initial.include,
    targetsToSave,
  };
}
