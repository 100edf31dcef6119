import { useMemo, useState } from 'react';
import { areaHaOf } from '../../../domain/fields/boundary.js';
import { boundaryOf, drawingProblem, startSketch } from '../../../domain/fields/sketch.js';

/**
 * A boundary being drawn, or edited from an `original`. `chosen` is the spot last tapped. While a
 * point is dragged, `shown` and `areaHa` follow the finger and the checks wait for it to lift.
 */
export function useSketch(original) {
  const [state, setState] = useState(() => ({ sketch: startSketch(original) }));
  const { sketch, preview, chosen } = state;

  const boundary = useMemo(() => boundaryOf(sketch), [sketch]);
  const problem = useMemo(() => drawingProblem(boundary, original), [boundary, original]);
  const shown = useMemo(() => (preview ? boundaryOf(preview) : boundary), [preview, boundary]);
  const areaHa = useMemo(() => areaHaOf(shown), [shown]);
  const change = (edit) => setState((now) => ({ sketch: edit(now.sketch) }));

  return {
    sketch,
    chosen,
    boundary,
    problem,
    shown,
    areaHa,
    isNew: !original,
    changed: !!sketch.before,
    change,
    undo: () => change((now) => now.before ?? now),
    tryOut: (edit) => setState((now) => ({ ...now, preview: edit(now.sketch) })),
    choose: (spot) => setState((now) => ({ sketch: now.sketch, chosen: spot })),
  };
}
