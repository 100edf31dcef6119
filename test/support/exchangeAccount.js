import { randomUUID } from 'node:crypto';
import {
  NO_CHOICES,
  matchFields,
  planImport,
  readFarmFile,
  withDistinctNames,
} from '../../src/domain/exchange/index.js';
import { i18n } from '../../src/locales/index.js';
import { applyImport, cropLookup } from '../../src/store/exchange/applyImport.js';
import { printFarm, saveFarmAs } from '../../src/store/exchange/exportFarm.js';
import { addFields } from '../../src/store/fields.js';
import { openRecordStore } from '../../src/store/recordStore.js';
import { saveCell } from '../../src/store/seasons.js';
import { createFormat } from '../../src/utils/format.js';
import { polygon, square } from './farmFiles.js';
import { memoryStorage } from './memoryDevice.js';

const today = '2027-02-10';

export const cropsByName = ({ fields }) =>
  Object.fromEntries(fields.map(({ name, crops }) => [name, crops]));

/** An account on a phone in memory. Its fields are `{ name, crops?, side? }`, the side in metres. */
export async function openAccount(farm = []) {
  const storage = memoryStorage();
  const records = await openRecordStore({ storage, uid: randomUUID() });
  const ids = farm.map(() => randomUUID());
  await records.transact((tx) =>
    farm.forEach(({ name, crops = {}, side }, i) => {
      addFields(tx, [{ id: ids[i], name, boundary: polygon(square(i * 200, 0, side)) }]);
      for (const [year, crop] of Object.entries(crops))
        saveCell(tx, { fieldId: ids[i], year: Number(year), crop }, today);
    }),
  );
  const namedFields = () => withDistinctNames(records.getState().fields.all());

  async function plan(content, choices) {
    const file = await readFarmFile(Buffer.from(content));
    const fields = namedFields();
    return planImport({
      file,
      fields,
      matches: matchFields(file.fields, fields),
      cropAt: cropLookup(records.getState().seasons),
      choices: { ...NO_CHOICES, ...choices },
    });
  }
  const apply = (made) => applyImport({ services: { newId: randomUUID }, records, today }, made);

  /** The bytes of an export, or the page to print. */
  async function exported(kind, language = 'en', areaUnit = 'ha') {
    const t = i18n.getFixedT(language);
    let result;
    const documents = {
      save: async ({ bytes }) => (result = Buffer.from(bytes)),
      print: async (html) => (result = html),
    };
    const format = createFormat({ language, areaUnit, t });
    const context = { services: { documents }, records, today, format, t };
    await (kind === 'print' ? printFarm(context) : saveFarmAs(kind, context));
    return result;
  }

  function crops() {
    const { seasons } = records.getState();
    const cropsOf = (id) =>
      Object.fromEntries(seasons.row(id).map(({ year, crop }) => [year, crop]));
    return Object.fromEntries(namedFields().map(({ id, name }) => [name, cropsOf(id)]));
  }

  const take = async (content, choices) => apply(await plan(content, choices));
  return { storage, records, ids, plan, apply, take, exported, crops };
}
