import { branch } from './choices.js';

const NEIGHBOURS = 4;

/** The field's sequence with other picks from `first` to `last`, if that is as sound and as full. */
function spliced({ root, leaf }, picks, first, last) {
  let node = root;
  for (let season = 0; node && season < picks.length; season++)
    node = branch(node, (season >= first && season <= last ? picks : leaf.picks)[season]);
  return node && node.gaps <= leaf.gaps ? node : null;
}

/** Tries to exchange two fields' crops over one or more seasons. */
export function swapCrops(draft) {
  const { fields, ledger, seasonCount, weight } = draft;
  const place = draft.randomBelow(fields.length);
  // Fields are in order of size, so a swap between neighbours fine-tunes the areas.
  const step = 1 + draft.randomBelow(draft.randomBelow(2) ? NEIGHBOURS : fields.length);
  const one = fields[place];
  const other = fields[(place + step) % fields.length];
  const first = draft.randomBelow(seasonCount);
  const last = first + draft.randomBelow(seasonCount - first);

  const movedHa = one.areaHa - other.areaHa;
  let cost = -weight * (one.leaf.penalty * one.areaHa + other.leaf.penalty * other.areaHa);
  let differs = false;
  for (let season = first; season <= last; season++) {
    const given = one.leaf.picks[season];
    const taken = other.leaf.picks[season];
    if (given === taken) continue;
    differs = true;
    cost += ledger.costOfAdding(season, given, -movedHa);
    cost += ledger.costOfAdding(season, taken, movedHa);
  }
  if (!differs) return;

  // Judging a sequence is the dear part, so each is judged only while the swap could still pay.
  const leeway = draft.drawLeeway();
  const oneLeaf = cost <= leeway && spliced(one, other.leaf.picks, first, last);
  if (!oneLeaf) return;
  cost += weight * oneLeaf.penalty * one.areaHa;
  const otherLeaf = cost <= leeway && spliced(other, one.leaf.picks, first, last);
  if (!otherLeaf || cost + weight * otherLeaf.penalty * other.areaHa > leeway) return;

  draft.put(one, oneLeaf);
  draft.put(other, otherLeaf);
  draft.keepIfBest();
}
