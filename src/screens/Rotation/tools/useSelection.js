import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { selectedCells, toggleCells } from '../../../domain/grid/selection.js';
import { useServices } from '../../../store/context.js';

/** The cells picked for a quick edit. `byField` is null while the grid is not selecting. */
export function useSelection() {
  const { onBack } = useServices();
  const [byField, setByField] = useState(null);
  const active = byField !== null;

  useFocusEffect(
    useCallback(() => {
      if (!active) return;
      return onBack(() => {
        setByField(null);
        return true;
      });
    }, [active, onBack]),
  );

  return {
    active,
    byField,
    cells: active ? selectedCells(byField) : [],
    toggle: useCallback(
      (fieldIds, years) =>
        setByField((current) => toggleCells(current ?? new Map(), fieldIds, years)),
      [],
    ),
    begin: () => setByField(new Map()),
    end: () => setByField(null),
  };
}
