import dayjs from 'dayjs';
import { codedError } from '../../domain/codedError.js';
import { buildReport, toCsv, toGeoJson, toPrintPage, toXlsx } from '../../domain/exchange/index.js';
import { gridYears } from '../../domain/seasons/index.js';

const FILE_KINDS = {
  xlsx: {
    write: toXlsx,
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  csv: { write: toCsv, mimeType: 'text/csv' },
  geojson: { write: toGeoJson, mimeType: 'application/geo+json' },
};
const HEADINGS = ['title', 'field', 'area', 'total', 'crop', 'totals', 'plan'];

function render(write, { records, today, format, t }, isWanted = () => true) {
  const { fields, seasons } = records.getState();
  const report = buildReport({
    fields: fields.all(),
    seasons: seasons.all().filter(isWanted),
    today,
    format,
  });
  const unit = format.areaUnitName;
  const words = Object.fromEntries(
    HEADINGS.map((key) => [key, t(`exchange.headings.${key}`, { unit })]),
  );
  return write(report, { ...words, date: format.date(today) }, format);
}

/** Saves the farm as `xlsx`, `csv` or `geojson`. Gives the file's name, or null if the user backs out. */
export async function saveFarmAs(kind, context) {
  const { write, mimeType } = FILE_KINDS[kind];
  // The time keeps two exports apart, as iOS refuses a name that the folder already holds.
  const name = `${context.t('exchange.headings.title')} ${dayjs().format('YYYY-MM-DD HH-mm-ss')}.${kind}`;
  const bytes = await render(write, context);
  const isSaved = await context.services.documents
    .save({ name, mimeType, bytes })
    .catch((cause) => {
      throw codedError('not-saved', {}, cause);
    });
  return isSaved ? name : null;
}

export function printFarm(context) {
  const years = gridYears(context.today);
  const html = render(toPrintPage, context, (season) => years.includes(season.year));
  return context.services.documents.print(html);
}
