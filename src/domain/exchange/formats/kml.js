import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { codedError } from '../../codedError.js';
import { orDamaged } from './damaged.js';

// Google Earth accepts these prefixes undeclared, so programs write them that way.
const USUAL_NAMESPACES = {
  gx: 'http://www.google.com/kml/ext/2.2',
  atom: 'http://www.w3.org/2005/Atom',
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
};
const ROOTS = ['kml', 'Document', 'Folder', 'Placemark'];
const STYLING = /^(styleUrl|visibility|open|(stroke|fill|icon)(-.*)?|label-.*)$/;
const PAIR_OF_CELLS = /<t[dh]\b[^<>]*>([^<]*)<\/t[dh]>\s*<td\b[^<>]*>([^<]*)<\/td>/gi;

// Without a handler, faults that the parser recovers from go to the console.
const parse = (text, type) =>
  new DOMParser({ xmlns: USUAL_NAMESPACES, locator: false, onError() {} }).parseFromString(
    text,
    type,
  );

const unescaped = (html) =>
  html.includes('&') ? parse(`<p>${html}</p>`, 'text/html').documentElement.textContent : html;

/** ArcGIS puts a feature's columns in its description, as a table of names and values. */
function columnsOf({ description, ...properties }) {
  const text = String(description?.value ?? description ?? '');
  const tabled = Array.from(text.matchAll(PAIR_OF_CELLS), (cells) => cells.slice(1).map(unescaped));
  return Object.fromEntries([
    ...Object.entries(properties).filter(([key]) => !STYLING.test(key)),
    ...(tabled.length ? tabled.filter(([, value]) => value !== '<Null>') : [['description', text]]),
  ]);
}

export async function readKml(text, onProgress) {
  const document = await orDamaged(() =>
    parse(text.trim().replace(/(<\/?)kml:/g, '$1'), 'text/xml'),
  );
  if (!ROOTS.includes(document.documentElement.tagName)) throw codedError('unknown-format');
  await onProgress(0.5);

  // The converter would take "14.1, 50.2" for two broken points.
  for (const list of Array.from(document.getElementsByTagName('coordinates')))
    list.textContent = list.textContent.replace(/\s?,\s+|\s,/g, ',');

  // A blank column called "name" would replace the placemark's own.
  for (const tag of ['Data', 'SimpleData'])
    for (const column of Array.from(document.getElementsByTagName(tag)))
      if (column.getAttribute('name') === 'name' && !column.textContent.trim())
        column.parentNode.removeChild(column);

  return orDamaged(() =>
    kml(document)
      .features.filter(({ properties }) => !properties['@geometry-type'])
      .map((feature) => ({ ...feature, properties: columnsOf(feature.properties) })),
  );
}
