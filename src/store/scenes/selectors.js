import { boundaryKeyOf } from '@fieldturn/contract';

/** The record, unless its field is gone or was redrawn after it was made. */
export const ifCurrent = (field, record) =>
  field && record && record.boundaryKey === boundaryKeyOf(field.boundary) ? record : undefined;

export const imageryOf = (state, fieldId) =>
  ifCurrent(state.fields.get(fieldId), state.imagery.get(fieldId));

/** A field's list of scenes, once its row is loaded. */
export const sceneListOf = (state, fieldId) =>
  ifCurrent(state.fields.get(fieldId), state.scenes.get(fieldId));

export function imageryStatusOf(state, fieldId) {
  const isOnServer = state.fields.get(fieldId)?.syncState === 'synced';
  return imageryOf(state, fieldId)?.status ?? (isOnServer ? 'preparing' : 'waiting');
}
