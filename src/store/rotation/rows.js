import { useMemo } from 'react';
import { warnedYears } from '../../domain/grid/cells.js';
import { useRecords } from '../context.js';
import { useSortedFields } from '../format.js';
import { useToday } from '../today.js';
import { useFieldSeasons, usePreferences } from './farm.js';

const lastRows = new WeakMap();

// A row stays the same object until something that it shows changes, so the grid skips the rest.
function rowOf(field, seasons, preferences, today) {
  const last = lastRows.get(field);
  if (last?.row.seasons === seasons && last.preferences === preferences && last.today === today)
    return last.row;
  const warned = warnedYears(field.id, seasons, { preferences, today });
  const looksTheSame = last?.row.seasons === seasons && String(last.row.warned) === String(warned);
  const row = looksTheSame ? last.row : { field, seasons, warned };
  lastRows.set(field, { row, preferences, today });
  return row;
}

/** `{ field, seasons, warned }` for every field, in name order. */
export function useGridRows() {
  const fields = useSortedFields();
  const seasons = useRecords((state) => state.seasons);
  const preferences = usePreferences();
  const today = useToday();
  return useMemo(
    () => fields.map((field) => rowOf(field, seasons.row(field.id), preferences, today)),
    [fields, seasons, preferences, today],
  );
}

/** One field's row, or undefined once the field is deleted. */
export function useGridRow(fieldId) {
  const field = useRecords((state) => state.fields.get(fieldId));
  const seasons = useFieldSeasons(fieldId);
  const preferences = usePreferences();
  const today = useToday();
  return field && rowOf(field, seasons, preferences, today);
}
