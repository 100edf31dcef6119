import { LIMITS } from '@fieldturn/contract';
import { number, object, string } from 'yup';

const degrees = (limit) =>
  number()
    .typeError('no-position')
    .required('no-position')
    .min(-limit, 'no-position')
    .max(limit, 'no-position');

/** What the editor may save. Each message is an error code. */
export const noteSchema = object({
  title: string().trim().required('no-title').max(LIMITS.noteTitle, 'too-long'),
  body: string().trim().default('').max(LIMITS.noteBody, 'too-long'),
  lat: degrees(90),
  lon: degrees(180),
  fieldId: string().nullable().default(null),
  status: string().oneOf(['open', 'resolved']).default('open'),
});
