import { useRecords, useWorkspace } from './context.js';

/** A null language follows the device. */
const DEFAULT_SETTINGS = { language: null, areaUnit: 'ha', tempUnit: 'C' };

export function useSettings() {
  const { uid } = useWorkspace().user;
  return useRecords((state) => state.settings.get(uid)) ?? DEFAULT_SETTINGS;
}

export const saveSettings = ({ records, user }, changes) =>
  records.transact((tx) => {
    const current = tx.stored('settings', user.uid) ?? DEFAULT_SETTINGS;
    tx.save('settings', { ...current, ...changes, id: user.uid });
  });
