// A selection maps a field's id to its selected years. Untouched fields keep their arrays.

const isSelected = (selection, fieldId, year) => selection.get(fieldId)?.includes(year);

/** Selects a block of cells, or deselects it if all of it is selected. */
export function toggleCells(selection, fieldIds, years) {
  const whole = fieldIds.every((id) => years.every((year) => isSelected(selection, id, year)));
  const next = new Map(selection);
  for (const id of fieldIds) {
    const others = (selection.get(id) ?? []).filter((year) => !years.includes(year));
    next.set(id, whole ? others : [...others, ...years]);
  }
  return next;
}

export const selectedCells = (selection) =>
  [...selection].flatMap(([fieldId, years]) => years.map((year) => ({ fieldId, year })));
