// Saves what this version stores for a small farm, as the sample that later versions must open.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { isUsableScene, sceneId } from '@fieldturn/contract';
import { generateFarm } from '../../dev/demo/generateFarm.js';
import { fromRoot } from '../../dev/stack/paths.js';
import { addFields, deleteField, updateField } from '../../src/store/fields.js';
import { saveNote } from '../../src/store/notes.js';
import { editHistoryOf } from '../../src/store/rotation/editHistory.js';
import { acceptedChoice, ruledOutChoice } from '../../src/store/rotation/preferences.js';
import { saveSettings } from '../../src/store/settings.js';
import { sendMessage } from '../../src/store/support/messages.js';
import { updateForecast, visitField } from '../../src/store/weather/forecasts.js';
import { openWorkspace } from '../../src/store/workspace.js';
import { adminDb, signedInClient } from '../support/emulator.js';
import { documentsUnder } from './documents.js';
import { phoneServices } from './phone.js';

const { replyTo } = await import('../../functions/src/support/reply.js');

const today = '2027-01-07';
const { user, services: firebase } = await signedInClient('sample@fieldturn.example');
const services = { ...firebase, ...phoneServices({}) };
const workspace = await openWorkspace(services, user);
const { records, sync } = workspace;
const { edit } = editHistoryOf(records);
const { fields } = generateFarm({ today, fieldCount: 2 });
const [{ id: fieldId }, doomed] = fields;

async function addNote(title, photoText) {
  const id = randomUUID();
  const photo = { id, localUri: `photos/${id}.jpg`, width: 2048, height: 1536 };
  await workspace.files.write(photo.localUri, Buffer.from(photoText));
  const values = { title, body: 'By the gate', status: 'open', fieldId, lat: 50.21, lon: 15.12 };
  await saveNote(workspace, { noteId: randomUUID(), values, added: [photo] });
}

await saveSettings(workspace, { language: 'en', areaUnit: 'ac', tempUnit: 'F' });
await records.transact((tx) => addFields(tx, fields));
await edit({
  today,
  cells: [
    { year: 2019, crop: 'Ягоди' },
    { year: 2026, crop: 'winter-rape', sowingDate: '2025-08-20', harvestDate: '2026-07-22' },
    { year: 2027, crop: 'winter-wheat', isPlan: false },
    { year: 2028, crop: 'winter-rape' },
  ].map((cell) => ({ ...cell, fieldId })),
  preferences: [
    { kind: 'cropRules', key: 'pea', value: { breakYears: 6, maxRun: 1 } },
    { kind: 'ownCrops', key: 'Ягоди', value: { like: 'potato' } },
    { kind: 'targets', key: 2028, value: { 'winter-rape': 12.5 } },
    { kind: 'sequences', key: 'usual', value: ['winter-rape', 'winter-wheat'] },
    ruledOutChoice(fieldId, 'sugar-beet', true),
    acceptedChoice(fieldId, 2028, 'winter-rape'),
  ],
});
await addNote('Slugs', 'uploaded photo');
await sendMessage({ services, records }, 'A question');
await visitField(records, fieldId);
await updateForecast({ services, records }, fields[0]);
await sync.run();
await replyTo(user.uid, 'An answer');
const isReady = ({ id }) => records.getState().imagery.get(id)?.status === 'ready';
while (!fields.every(isReady)) await setTimeout(1000).then(sync.runWithScenes);
sync.stop();

// Work that has not reached the server.
await records.transact((tx) => {
  updateField(tx, { id: fieldId, name: 'U křížku' });
  deleteField(tx, doomed.id);
});
await edit({ today, cells: [{ fieldId, year: 2029, crop: 'oats' }] });
await addNote('Wet patch', 'only copy');
await workspace.close();

// One scene's picture stands for them all.
const scene = records.getState().scenes.get(fieldId).scenes.find(isUsableScene);
const isKept = ([name]) =>
  !/\/(scenes|sceneTiles)\//.test(name) ||
  name.endsWith(sceneId(fieldId, scene.date)) ||
  name.includes(`${fieldId}/${scene.date}`);
const files = [...services.files.contents].filter(isKept);
const sample = {
  takenAt: new Date().toISOString(),
  user,
  storage: Object.fromEntries(services.storage.rows),
  files: Object.fromEntries(
    files.map(([name, all]) => [name, Buffer.from(all).toString('base64')]),
  ),
  documents: Object.fromEntries(
    (await documentsUnder(adminDb.doc(`users/${user.uid}`))).filter(isKept),
  ),
};

const { version } = JSON.parse(fs.readFileSync(fromRoot('package.json')));
// A released sample is never replaced.
fs.writeFileSync(
  fromRoot('test/stored/releases', `${version}.json`),
  JSON.stringify(sample, null, 2),
  { flag: 'wx' },
);
process.exit();
