import { sumBy } from '../../../collect.js';
import { branch } from './choices.js';

// Past this, a field is taken to be able to grow anything, which only lowers the floor.
const MOST_BRANCHES = 500;

function cheapestPrice({ root, leaf }, prices, rests) {
  let cheapest = leaf.picks.reduce((total, pick, season) => total + prices[season][pick], 0);
  let branches = 0;
  function descend(node, spent) {
    const season = node.picks.length;
    if (!node.next) cheapest = spent;
    else
      prices[season].forEach((price, pick) => {
        if (spent + price + rests[season] >= cheapest || ++branches > MOST_BRANCHES) return;
        const next = branch(node, pick);
        if (next && next.gaps <= leaf.gaps) descend(next, spent + price);
      });
  }
  descend(root, 0);
  return branches > MOST_BRANCHES ? -prices.length : cheapest;
}

/**
 * Hectares by which every plan must miss the crops' shares, given one plan's misses by season and
 * crop. Land is priced at -1 under a crop that is short and at 1 under any other. No miss is less
 * than its priced area, and that is least when each field takes its cheapest sequence.
 */
function floorHa({ seasons }, fields, misses) {
  const prices = misses.map((crops) => [0, ...crops.map((ha) => (ha < 0 ? -1 : 1))]);
  const rests = prices.map((_, i) => sumBy(prices.slice(i + 1), (later) => Math.min(...later)));
  const fixed = seasons.flatMap(({ slots }, season) =>
    slots.map(({ filledHa, fairHa }, i) => prices[season][i + 1] * (filledHa - fairHa)),
  );
  const open = sumBy(fields, (field) => field.areaHa * cheapestPrice(field, prices, rests));
  return sumBy(fixed, Number) + open;
}

/** Whether it is certain that no plan beats these leaves by the margin. */
export function isNearBest(problem, fields, leaves, marginHa) {
  const misses = problem.seasons.map(({ slots }, season) => {
    const areas = [0, ...slots.map(({ filledHa, fairHa }) => filledHa - fairHa)];
    leaves.forEach(({ picks }, i) => (areas[picks[season]] += fields[i].areaHa));
    return areas.slice(1);
  });
  const missHa = sumBy(misses.flat(), Math.abs);
  return missHa < marginHa || missHa < marginHa + floorHa(problem, fields, misses);
}
