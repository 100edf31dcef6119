import { useMemo } from 'react';
import { matchFields, planImport, withDistinctNames } from '../../domain/exchange/index.js';
import { useRecords } from '../../store/context.js';
import { cropLookup } from '../../store/exchange/applyImport.js';
import { useFormat } from '../../store/format.js';

/** The plan for a file against the account as it is now, and the `fields` as the plan names them. */
export function useImportPlan(file, choices) {
  const { compare } = useFormat();
  const stored = useRecords((state) => state.fields.all());
  const seasons = useRecords((state) => state.seasons);
  const fields = useMemo(
    () => withDistinctNames(stored).sort((a, b) => compare(a.name, b.name)),
    [stored, compare],
  );
  const matches = useMemo(() => matchFields(file.fields, fields), [file, fields]);
  return useMemo(
    () => ({
      ...planImport({ file, matches, fields, cropAt: cropLookup(seasons), choices }),
      fields,
    }),
    [file, matches, fields, seasons, choices],
  );
}
