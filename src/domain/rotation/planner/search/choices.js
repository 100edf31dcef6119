// A field's choices form a tree with a level for each planned season, and a leaf is a sequence.
// A branch is judged only when first asked for, so many crops cost no more than is explored.

/** The pick that leaves a cell as it is. Pick n is the problem's nth crop. */
export const NO_CROP = 0;

/** `penalty` is the judge's for the picks so far, and `gaps` counts the open cells left empty. */
function nodeOf({ problem, plot }, picks, penalty, gaps) {
  const isLeaf = picks.length === problem.seasons.length;
  const next = isLeaf ? null : new Array(problem.pickCount);
  return { problem, plot, picks, penalty, gaps, next };
}

export const rootOf = (problem, plot) => nodeOf({ problem, plot }, [], 0, 0);

/** Writes picks into a plot's history, and empties the open cells after them. */
export function sow({ seasons, profiles }, { history, open }, picks) {
  for (let i = 0; i < seasons.length; i++) {
    const { year } = seasons[i];
    if (i < picks.length && picks[i] !== NO_CROP) history.set(year, profiles[picks[i] - 1]);
    else if (open.includes(year)) history.delete(year);
  }
}

function grow(node, pick) {
  const { problem, plot, picks, penalty, gaps } = node;
  const { year, slots } = problem.seasons[picks.length];
  if (!plot.open.includes(year))
    return pick === NO_CROP ? nodeOf(node, [...picks, pick], penalty, gaps) : null;

  sow(problem, plot, picks);
  // A stand that the plan has sown runs its course, whatever the later targets are.
  const standing = problem.profiles.indexOf(plot.judge.standIn(year)) + 1;
  if (standing && pick !== standing) return null;
  if (pick === NO_CROP)
    return nodeOf(node, [...picks, pick], penalty, problem.leaveSpare ? 0 : gaps + 1);
  if (!standing && !slots[pick - 1].targetHa) return null;

  const added = plot.judge.penaltyOf(year, problem.profiles[pick - 1]);
  return added < Infinity ? nodeOf(node, [...picks, pick], penalty + added, gaps) : null;
}

/** The node for one more pick, or null where the rules bar it. */
export function branch(node, pick) {
  const known = node.next[pick];
  return known === undefined ? (node.next[pick] = grow(node, pick)) : known;
}
