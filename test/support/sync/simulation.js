import { randomLcg } from 'd3-random';
import { deleteField } from '../../../src/store/fields.js';
import { memoryStorage } from '../memoryDevice.js';
import { openDevice, syncInTurn } from './device.js';
import { createLedger } from './ledger.js';
import { memoryServer } from './memoryServer.js';
import { saveSample } from './samples.js';
import { unreliableNetwork } from './unreliableNetwork.js';

const HOUR = 3600000;

/** One thing that a farmer might do, as `[collection, id, changes]`. No changes is a deletion. */
function chooseEdit(tables, { pick, uid, mark }) {
  const anyId = (collection) => pick(tables[collection].all())?.id;
  const fieldId = anyId('fields');
  if (!fieldId) return ['fields', mark, { name: mark }];
  const year = pick([2026, 2027]);
  return pick([
    ['settings', uid, { language: pick(['en', 'bg', 'cs', 'ro']) }],
    ['fields', pick([mark, fieldId]), { name: mark }],
    // Half of the fields are never deleted, so that nothing can excuse the loss of their seasons.
    ['fields', /[13579]$/.test(fieldId) && fieldId],
    ['seasons', `${fieldId}-${year}`, { fieldId, year, crop: mark }],
    ['seasons', `${fieldId}-${year}`, { fieldId, year, crop: pick([mark, null]) }],
    ['preferences', 'targets', { value: [[mark]] }],
    ['preferences', `${fieldId}-ruled-out`, { kind: 'ruledOut', fieldId, value: mark }],
    ['preferences', anyId('preferences')],
    ['notes', pick([mark, anyId('notes')]), { fieldId, title: mark }],
    ['notes', anyId('notes'), { body: mark }],
    ['notes', pick([anyId('notes'), undefined])],
    ['photos', pick([mark, anyId('photos')]), { remoteKey: mark }],
    ['photos', anyId('photos')],
    ['messages', mark, { text: mark }],
  ]);
}

/**
 * Three devices, with clocks an hour apart, edit and sync over a network that delays, reorders
 * and loses messages, and lose power in mid-write. Then all sync in peace, and the ledger is
 * checked. Gives the number of each kind of event. With no `server`, one in memory is used.
 * A seed repeats its run only while `setTimeout` is mocked, since sync also starts itself.
 */
export async function simulate({ seed, steps = 1500, uid = 'farmer', server }) {
  const random = randomLcg((seed * 0.6180339887) % 1);
  const pick = (items) => items[Math.floor(random() * items.length)];
  let time = Date.parse('2027-03-01T08:00:00Z');
  server ??= memoryServer(() => time);
  const network = unreliableNetwork(server, () => time);
  const ledger = createLedger();
  const events = { edits: 0, lostMessages: 0, restartsInSync: 0 };

  async function open(phone, rows) {
    const now = () => time + (phone - 1) * HOUR;
    const storage = memoryStorage(rows);
    return { phone, ...(await openDevice({ uid, storage, now, server: network.server })) };
  }
  const devices = await Promise.all([0, 1, 2].map((phone) => open(phone)));

  const edit = (device) =>
    device.records.transact((tx) => {
      const mark = `e${events.edits}`;
      const [collection, id, changes] = chooseEdit(tx.tables, { pick, uid, mark });
      if (!id) return;
      if (changes) saveSample(tx, collection, { id, ...changes });
      else if (collection === 'fields') deleteField(tx, id);
      else tx.remove(collection, id);
      ledger.note(tx, collection, id);
      events.edits += 1;
    });

  const deliver = () => pick(network.inFlight())?.deliver();

  function lose() {
    if (network.inFlight().length) events.lostMessages += 1;
    pick(network.inFlight())?.lose();
  }

  async function cutPower({ phone, storage, sync, close }) {
    if (sync.getState().running) events.restartsInSync += 1;
    let writesLeft = pick([0, 1, 2, 3, 5]);
    storage.beforeWrite = () => {
      if (writesLeft-- <= 0) throw new Error('The power is off');
    };
    for (const message of network.inFlight()) message.deliver();
    await network.rest();
    await close();
    devices[phone] = await open(phone, storage.rows);
  }

  const moves = [
    [130, deliver],
    [24, edit],
    [14, ({ sync }) => void sync.run()],
    [10, () => (time += pick([1, 1000, 5000]))],
    [3, lose],
    [2, cutPower],
    [1, () => (time += pick([0.05, 0.1, 1.5]) * HOUR)],
    [2, () => server.finishTriggers()],
  ].flatMap(([weight, move]) => Array(weight).fill(move));

  try {
    for (let step = 0; step < steps; step += 1) {
      await pick(moves)(pick(devices));
      await network.rest();
    }
    network.heal();
    await network.rest();
    // One round sends what is left, the next hands it round, the third brings any clearing up.
    for (let round = 0; round < 3; round += 1) {
      await syncInTurn(...devices);
      await server.finishTriggers();
      time += 0.1 * HOUR;
    }
    devices.push(await open(1));
    await syncInTurn(devices.at(-1));
    return { ...events, recordsKept: ledger.check(devices) };
  } catch (cause) {
    throw new Error(`The simulation failed with seed ${seed}: ${cause.message}`, { cause });
  } finally {
    await Promise.all(devices.map((device) => device.close()));
  }
}
