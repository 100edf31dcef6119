import { LIMITS } from '@fieldturn/contract';
import { object, string } from 'yup';
import { datesProblem, seasonForEntry } from '../seasons/index.js';
import { tidyText } from '../text.js';

function sowingProblem({ year, crop, sowingDate }) {
  if (sowingDate && !crop) return 'no-crop';
  return datesProblem({ year: seasonForEntry(year, sowingDate), sowingDate });
}

/** A field's name and crop entry. Its messages are error codes. */
export const fieldFormSchema = object({
  name: string().transform(tidyText).required('no-name').max(LIMITS.fieldName, 'name-too-long'),
  sowingDate: string()
    .nullable()
    .test((_, { parent, createError }) => {
      const message = sowingProblem(parent);
      return !message || createError({ message });
    }),
});
