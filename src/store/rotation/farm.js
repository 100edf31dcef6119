import { useMemo } from 'react';
import { useRecords } from '../context.js';
import { selectPreferences } from './preferences.js';

export const usePreferences = () => useRecords(selectPreferences);
export const useFieldSeasons = (fieldId) => useRecords((state) => state.seasons.row(fieldId));

/** The account's farm as the rotation engine reads it. */
export function useFarm() {
  const fields = useRecords((state) => state.fields.all());
  const seasons = useRecords((state) => state.seasons);
  const preferences = usePreferences();
  return useMemo(
    () => ({ fields, seasons: fields.flatMap((field) => seasons.row(field.id)), preferences }),
    [fields, seasons, preferences],
  );
}

/** Every crop that the farm has named, the user's own too, most used first. */
export function useFarmCrops() {
  const { seasons, preferences } = useFarm();
  const { ownCrops, sequences } = preferences;
  return useMemo(() => {
    const uses = new Map(
      [...Object.keys(ownCrops), ...Object.values(sequences).flat()].map((crop) => [crop, 0]),
    );
    for (const { crop } of seasons) if (crop) uses.set(crop, (uses.get(crop) ?? 0) + 1);
    return [...uses.keys()].sort((a, b) => uses.get(b) - uses.get(a));
  }, [seasons, ownCrops, sequences]);
}
