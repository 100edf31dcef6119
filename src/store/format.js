import { createContext, use, useMemo } from 'react';
import { useRecords } from './context.js';

export const FormatContext = createContext(null);

/** See `createFormat`. It changes only with the language or the area unit. */
export const useFormat = () => use(FormatContext);

/** The account's fields, by name in the user's language. */
export function useSortedFields() {
  const fields = useRecords((state) => state.fields.all());
  const { compare } = useFormat();
  return useMemo(() => [...fields].sort((a, b) => compare(a.name, b.name)), [fields, compare]);
}
