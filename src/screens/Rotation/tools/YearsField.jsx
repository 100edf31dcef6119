import { useState } from 'react';
import { FormField } from '../../../components/index.js';
import { gridYears, yearOf } from '../../../domain/seasons/index.js';
import { useToday } from '../../../store/today.js';
import { YearChips } from '../YearChips.jsx';

export const YearsField = (props) => (
  <FormField label={props.label}>
    <YearChips {...props} />
  </FormField>
);

/** `[years, toggle]`, starting with the grid's years from `yearsAhead` of this one. */
export function useChosenYears(yearsAhead) {
  const today = useToday();
  const all = gridYears(today);
  const [years, setYears] = useState(() =>
    all.filter((year) => year >= yearOf(today) + yearsAhead),
  );
  return [
    years,
    (toggled) => setYears(all.filter((year) => years.includes(year) !== (year === toggled))),
  ];
}
