import { useFormik } from 'formik';
import { useState } from 'react';
import { useAction, useLeaveGuard } from '../../../components/index.js';
import { cellsForEntry, startEntry } from '../../../domain/fields/cropEntry.js';
import { fieldFormSchema } from '../../../domain/fields/schema.js';
import { tidyText } from '../../../domain/text.js';
import { useRotationEdits } from '../../../store/rotation/edits.js';
import { useFieldSeasons } from '../../../store/rotation/farm.js';
import { useToday } from '../../../store/today.js';

/**
 * A field's name, crop and sowing date. `saveField(tx, { id, name })` stores the field itself, in one
 * transaction with its crop. Only what the user changed is written, so an edit that synced in
 * from another device meanwhile survives.
 */
export function useFieldForm({ id, name = '' }, { saveField, onSaved, hasDrawing = false }) {
  const { setCells } = useRotationEdits();
  const today = useToday();
  const seasons = useFieldSeasons(id);
  const [initialValues] = useState(() => ({ name, ...startEntry(seasons, today) }));

  async function onSubmit(values) {
    const cells = cellsForEntry(values, initialValues).map((cell) => ({ fieldId: id, ...cell }));
    function prepare(tx) {
      if (values.name !== initialValues.name) saveField(tx, { id, name: tidyText(values.name) });
    }
    await setCells(cells, { prepare });
    return true;
  }

  const form = useFormik({ initialValues, validationSchema: fieldFormSchema, onSubmit });
  const allowLeaving = useLeaveGuard(hasDrawing || form.dirty);
  const [save, saving] = useAction(async () => {
    if (!(await form.submitForm())) return;
    allowLeaving();
    onSaved();
  });

  return { ...form, seasons, save, saving, allowLeaving };
}
