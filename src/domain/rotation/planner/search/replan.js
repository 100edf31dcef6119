import { NO_CROP, branch } from './choices.js';
import { ROUNDING } from './draft.js';

// Bounds the work on one field, however many crops and seasons there are.
const MOST_BRANCHES = 200;

/** Branch and bound. `hunt.floors` holds the least that the seasons from each one on can cost. */
function descend(hunt, node, spent) {
  const { costs, floors, pickCount, weight } = hunt;
  const season = node.picks.length;
  for (let pick = 0; pick < pickCount; pick++) {
    const cost = spent + costs[season * pickCount + pick];
    const floor = cost + floors[season + 1];
    if (floor + weight * node.penalty >= hunt.cost) continue;
    if (hunt.branches++ > MOST_BRANCHES) return;
    const next = branch(node, pick);
    if (!next || next.gaps > hunt.leaf.gaps || floor + weight * next.penalty >= hunt.cost) continue;
    if (next.next) descend(hunt, next, cost);
    else {
      hunt.leaf = next;
      hunt.cost = floor + weight * next.penalty;
    }
  }
}

/** The best sequence for a field whose area is out of the ledger, give or take the `noise`. */
function cheapestSequence(draft, { root, leaf, areaHa }, noise) {
  const { ledger, pickCount, seasonCount } = draft;
  const weight = draft.weight * areaHa;
  const costs = new Array(seasonCount * pickCount).fill(Infinity);
  const floors = new Array(seasonCount + 1).fill(Infinity);
  const mayLeaveEmpty = leaf.gaps > 0 || root.problem.leaveSpare;
  let cost = weight * leaf.penalty - ROUNDING;

  floors[seasonCount] = 0;
  for (let season = seasonCount - 1; season >= 0; season--) {
    const isFixed = !mayLeaveEmpty && leaf.picks[season] === NO_CROP;
    for (let pick = 0; pick < pickCount; pick++) {
      if (!mayLeaveEmpty && isFixed !== (pick === NO_CROP)) continue;
      const added = ledger.costOfAdding(season, pick, areaHa) + noise * areaHa * draft.random();
      costs[season * pickCount + pick] = added;
      floors[season] = Math.min(floors[season], added + floors[season + 1]);
    }
    cost += costs[season * pickCount + leaf.picks[season]];
  }

  const hunt = { costs, floors, pickCount, weight, leaf, cost, branches: 0 };
  descend(hunt, root, 0);
  return hunt.leaf;
}

/** Tries taking the fields out of the plan together, and giving each in turn its best sequence. */
export function replan(draft, fields, noise) {
  const { ledger, weight } = draft;
  let cost = 0;
  for (const { leaf, areaHa } of fields) cost += ledger.add(leaf.picks, -areaHa);
  const leaves = fields.map((field, i) => {
    const leaf = cheapestSequence(draft, field, i < fields.length - 1 ? noise : 0);
    cost += ledger.add(leaf.picks, field.areaHa);
    cost += weight * field.areaHa * (leaf.penalty - field.leaf.penalty);
    return leaf;
  });
  fields.forEach(({ leaf, areaHa }, i) => {
    ledger.add(leaves[i].picks, -areaHa);
    ledger.add(leaf.picks, areaHa);
  });
  if (cost <= draft.drawLeeway()) fields.forEach((field, i) => draft.put(field, leaves[i]));
}
