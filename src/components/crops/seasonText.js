import { isPlanned } from '../../domain/seasons/index.js';
import { i18n } from '../../locales/index.js';

/** A filled season's state and dates, on one line. */
export function seasonText(season, today, format) {
  const dated = (key, date) => date && i18n.t(`crops.${key}`, { date: format.date(date) });
  const state = i18n.t(isPlanned(season, today) ? 'crops.plan' : 'crops.sown');
  return [state, dated('sowingOn', season.sowingDate), dated('harvestOn', season.harvestDate)]
    .filter(Boolean)
    .join(' · ');
}
