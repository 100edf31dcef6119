// Runs the sync simulation at length: `node test/support/sync/runSeeds.js [count] [first seed]`.
import { mock } from 'node:test';
import { simulate } from './simulation.js';

const [count = 1000, first = 1] = process.argv.slice(2).map(Number);
if (![count, first].every((value) => Number.isInteger(value) && value > 0)) {
  console.error('Give the number of seeds and the first seed as whole numbers above zero.');
  process.exit(1);
}

mock.timers.enable({ apis: ['setTimeout'] });

const totals = {};
for (let seed = first; seed < first + count; seed += 1)
  for (const [name, times] of Object.entries(await simulate({ seed })))
    totals[name] = (totals[name] ?? 0) + times;
console.log(`${count} seeds ended with all devices equal and no edit lost.`, totals);
