// Judges a plan from outside the planner, for tests and benchmarks alike.
import { sumBy } from '../../src/domain/collect.js';
import { checkRotation } from '../../src/domain/rotation/index.js';

export const withPlan = (farm, seasons) => ({ ...farm, seasons: [...farm.seasons, ...seasons] });

export const warningsOf = (farm) => checkRotation(farm).filter(({ level }) => level === 'warning');

export function newWarnings(farm, seasons) {
  const keyOf = ({ fieldId, year, rule }) => `${fieldId}/${year}/${rule}`;
  const before = new Set(warningsOf(farm).map(keyOf));
  return warningsOf(withPlan(farm, seasons)).filter((warning) => !before.has(keyOf(warning)));
}

/** Half the hectares by which crops miss their targets, as a share of the area that they have. */
export function offTargetOf(farm, { years, targets }, seasons) {
  const areas = new Map(farm.fields.map(({ id, areaHa }) => [id, areaHa]));
  const cells = withPlan(farm, seasons).seasons;
  const crops = years.flatMap((year) =>
    Object.entries(targets[year]).map(([crop, targetHa]) => {
      const grown = cells.filter((cell) => cell.year === year && cell.crop === crop);
      return { targetHa, plannedHa: sumBy(grown, (cell) => areas.get(cell.fieldId)) };
    }),
  );
  const missHa = sumBy(crops, ({ targetHa, plannedHa }) => Math.abs(plannedHa - targetHa));
  return missHa / 2 / sumBy(crops, (crop) => crop.plannedHa);
}
