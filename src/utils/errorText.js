import { i18n } from '../locales/index.js';

/** The message for a coded error: from `<area>.errors` if it is there, else from `common.errors`. */
export const errorText = (error, area = 'common') =>
  i18n.t([`${area}.errors.${error.code}`, `common.errors.${error.code}`, 'common.errors.unknown'], {
    replace: error.details,
  });
