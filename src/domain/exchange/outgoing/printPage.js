import { cropColour } from '../../crops/catalogue.js';

// iOS does not repeat a table's header on each page, so the pages are cut here, to fit A4.
const ROWS_PER_PAGE = 28;
const LONG_TEXT = 26;

const STYLE = `
  @page { size: A4 portrait; margin: 12mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 8pt/1.1 -apple-system, Roboto, Arial, sans-serif; }
  section + section { break-before: page; page-break-before: always; }
  header { display: flex; align-items: baseline; gap: 5mm; height: 10mm; }
  h1 { flex: 1; margin: 0; font-size: 14pt; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 0.3mm; border-bottom: 0.2mm solid lightgrey; }
  thead th { font-size: 10pt; border-bottom: 0.4mm solid; }
  div { display: flex; align-items: center; justify-content: center; height: 7.2mm; padding: 0 0.6mm;
    overflow: hidden; overflow-wrap: anywhere; border-radius: 1mm; text-align: center; }
  th:first-child { width: 23%; }
  th:first-child div { justify-content: flex-start; text-align: left; }
  thead .area { width: 8%; font-size: 8pt; }
  th .long { font-size: 6pt; }
  td .long { font-size: 4.5pt; line-height: 1; }
  .plan { border: 0.3mm dashed; font-style: italic; }
  header .plan { padding: 0.5mm 2mm; border-radius: 1mm; }`;

const escapeHtml = (text) => String(text).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

function box(label, { crop, planned } = {}) {
  const classes = [planned && 'plan', label.length > LONG_TEXT && 'long'].filter(Boolean).join(' ');
  const colour = crop ? ` style="background:${cropColour(crop)}"` : '';
  return `<div class="${classes}"${colour}>${escapeHtml(label)}</div>`;
}

const tableRow = (heading, boxes) =>
  `<tr><th scope="row">${heading}</th>${boxes.map((each) => `<td>${each}</td>`).join('')}</tr>`;

const inPieces = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, i) =>
    items.slice(i * size, (i + 1) * size),
  );

/** The grid, and then its totals. */
function pagesOf({ years, rows, totals }, words, figure) {
  const seasons = years.map((year) => `<th>${box(String(year))}</th>`).join('');
  const paged = (title, headings, lines) =>
    inPieces(lines, ROWS_PER_PAGE).map((body) => ({ title, head: headings + seasons, body }));
  const fieldLines = rows.map(({ name, area, cells }) =>
    tableRow(box(name), [figure(area), ...cells.map((cell) => box(cell?.label ?? '', cell))]),
  );
  const totalLines = totals.map((total) =>
    tableRow(box(total.label, total), total.areas.map(figure)),
  );
  const fieldHeadings = `<th>${box(words.field)}</th><th class="area">${box(words.area)}</th>`;
  return [
    ...paged(words.title, fieldHeadings, fieldLines),
    ...paged(words.totals, `<th>${box(words.crop)}</th>`, totalLines),
  ];
}

export function toPrintPage(report, words, format) {
  const pages = pagesOf(report, words, (area) => box(area ? format.number(area, 2) : ''));
  const sections = pages.map(
    ({ title, head, body }, i) => `<section>
      <header>
        <h1>${escapeHtml(title)}</h1>
        ${title === words.title ? `<span class="plan">${escapeHtml(words.plan)}</span>` : ''}
        <span>${escapeHtml(`${words.total}: ${format.number(report.area, 2)} ${format.areaUnitName}`)}</span>
        <span>${escapeHtml(words.date)}</span>
        <span>${i + 1} / ${pages.length}</span>
      </header>
      <table><thead><tr>${head}</tr></thead><tbody>${body.join('')}</tbody></table>
    </section>`,
  );
  return `<!doctype html><html lang="${format.language}"><head><meta charset="utf-8">
    <title>${escapeHtml(words.title)}</title><style>${STYLE}</style></head>
    <body>${sections.join('')}</body></html>`;
}
