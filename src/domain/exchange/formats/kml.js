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

export async function readKml(text) {
  // Without a handler, faults that the parser recovers from go to the console.
  const parser = new DOMParser({ xmlns: USUAL_NAMESPACES, locator: false, onError() {} });
  const document = await orDamaged(() =>
    parser.parseFromString(text.trim().replace(/(<\/?)kml:/g, '$1'), 'text/xml'),
  );
  if (!ROOTS.includes(document.documentElement.tagName)) throw codedError('unknown-format');

  // The converter would take "14.1, 50.2" for two broken points.
  for (const list of Array.from(document.getElementsByTagName('coordinates')))
    list.textContent = list.textContent.replace(/\s?,\s+|\s,/g, ',');

  const { features } = await orDamaged(() => kml(document));
  return features
    .filter(({ properties }) => !properties['@geometry-type'])
    .map((feature) => ({
      ...feature,
      properties: Object.fromEntries(
        Object.entries(feature.properties).filter(([key]) => !STYLING.test(key)),
      ),
    }));
}
