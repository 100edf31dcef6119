import { addFields } from '../../src/store/fields.js';
import { saveCell } from '../../src/store/seasons.js';

export const saveFarm = ({ records }, { fields, seasons }, today) =>
  records.transact((tx) => {
    addFields(tx, fields);
    for (const season of seasons) saveCell(tx, season, today);
  });
