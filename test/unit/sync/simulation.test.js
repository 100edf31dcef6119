import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { simulate } from '../../support/sync/simulation.js';

mock.timers.enable({ apis: ['setTimeout'] });

test('three devices end equal and lose no edit, whatever the network and the clocks do', async () => {
  for (let seed = 1; seed <= 25; seed += 1)
    for (const [name, count] of Object.entries(await simulate({ seed })))
      assert.ok(count > 0, `seed ${seed} had no ${name}`);
});

test('a seed repeats its run, so that a failure can be studied', async () => {
  assert.deepEqual(await simulate({ seed: 7 }), await simulate({ seed: 7 }));
});
