/** A STAC item of Sentinel-2 bands. `hrefs` has an address for each of `red`, `nir` and `scl`. */
export function stacItem({ id, date, bbox, hrefs, properties }) {
  const [west, south, east, north] = bbox;
  // prettier-ignore
  const ring = [[west, south], [east, south], [east, north], [west, north], [west, south]];
  const type = 'image/tiff; application=geotiff; profile=cloud-optimized';
  return {
    type: 'Feature',
    stac_version: '1.0.0',
    id,
    bbox,
    geometry: { type: 'Polygon', coordinates: [ring] },
    properties: { datetime: `${date}T10:00:00Z`, ...properties },
    assets: Object.fromEntries(Object.entries(hrefs).map(([band, href]) => [band, { href, type }])),
    links: [],
  };
}

/** Answers a STAC search, page by page, from `itemsOver(bbox, isInRange)`. */
export const searchHandler = (itemsOver) => (request, response) => {
  const { bbox, datetime = '', limit = 10, skip = 0 } = request.body ?? {};
  if (bbox?.length !== 4) return response.status(400).json({ description: 'A bbox is required' });
  const [from, to] = datetime.split('/').map((time) => time.slice(0, 10));
  const items = itemsOver(bbox, (date) => !(date < from || date > to));
  const next = {
    rel: 'next',
    href: 'search',
    method: 'POST',
    merge: true,
    body: { skip: skip + limit },
  };
  response.json({
    type: 'FeatureCollection',
    features: items.slice(skip, skip + limit),
    links: skip + limit < items.length ? [next] : [],
  });
};
