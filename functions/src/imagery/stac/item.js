// As Earth Search, Planetary Computer and Copernicus Data Space name them.
const BAND_NAMES = {
  red: /^(red|B0?4)(_10m)?$/i,
  nir: /^(nir|B0?8)(_10m)?$/i,
  classes: /^SCL(_20m)?$/i,
};

const WHOLE_WORLD = [-180, -90, 180, 90];
const FULL_REFLECTANCE = 10000;

// ESA adds this to every pixel from this processing baseline on, which began on this date.
const ESA_OFFSET = { value: 1000, baseline: 4, since: '2022-01-25' };

const isJpeg2000 = (asset) => /jp2/.test(asset.type);

/** The asset of a band, by its key or by its one band's name. A GeoTIFF comes before JPEG 2000. */
function findAsset(assets, name) {
  const found = Object.entries(assets ?? {}).flatMap(([key, asset]) => {
    const bands = asset['eo:bands'] ?? asset.bands;
    return name.test(key) || (bands?.length === 1 && name.test(bands[0].name)) ? asset : [];
  });
  return found.find((asset) => !isJpeg2000(asset)) ?? found[0];
}

function baselineOf({ id, properties }) {
  // Copernicus puts the baseline where other catalogues put the version of their own software.
  const version = String(properties['processing:version']).match(/^\d\d\.\d\d$/)?.[0];
  const stated = properties['s2:processing_baseline'] ?? version;
  const named = `${id} ${properties['s2:product_uri']}`.match(/_N(\d{4})_/)?.[1];
  return parseFloat(stated) || named / 100 || null;
}

function declaredOffset(asset) {
  const band = { ...asset, ...asset?.bands?.[0], ...asset?.['raster:bands']?.[0] };
  const offset = band.offset ?? band['raster:offset'];
  if (!Number.isFinite(offset)) return null;
  // It is given as reflectance (-0.1) or in pixel values (-1000).
  return Math.round(Math.abs(offset) * (Math.abs(offset) < 1 ? FULL_REFLECTANCE : 1));
}

/** What to subtract from the bands. `isDoubtful` means that only the pixels can tell. */
function offsetOf({ properties, red, baseline, date }) {
  // Earth Search declares an offset even where it has removed it, and its `false` is unreliable.
  const removed = properties['earthsearch:boa_offset_applied'];
  if (removed === true || (baseline && baseline < ESA_OFFSET.baseline))
    return { value: 0, isDoubtful: false };
  const declared = declaredOffset(red);
  const value = declared ?? (baseline || date >= ESA_OFFSET.since ? ESA_OFFSET.value : 0);
  const isGuess = declared === null && !baseline;
  return { value, isDoubtful: value > 0 && (removed === false || isGuess) };
}

const epsgIn = (part) => part?.['proj:epsg'] ?? Number(part?.['proj:code']?.replace('EPSG:', ''));

/** What the pipeline needs of a STAC item. A band that is not a GeoTIFF on the web has no URL. */
export function readItem(feature, pageUrl) {
  const { id, properties, assets, links } = feature;
  const date = new Date(properties.datetime ?? properties.start_datetime)
    .toISOString()
    .slice(0, 10);
  const base = new URL(links?.find((link) => link.rel === 'self')?.href ?? '', pageUrl);
  const assetOf = (band) => findAsset(assets, BAND_NAMES[band]);

  function urlOf(band) {
    const asset = assetOf(band);
    const url = asset?.href && !isJpeg2000(asset) && new URL(asset.href, base).href;
    return /^https?:/.test(url) ? url : null;
  }

  const box = feature.bbox ?? WHOLE_WORLD;
  const baseline = baselineOf(feature);
  return {
    id: String(id),
    date,
    baseline,
    isSample: Boolean(properties.keywords?.includes('sample')),
    bbox: box.length === 6 ? [box[0], box[1], box[3], box[4]] : box,
    epsg: epsgIn(assetOf('red')) || epsgIn(properties) || null,
    offset: offsetOf({ properties, red: assetOf('red'), baseline, date }),
    urls: { red: urlOf('red'), nir: urlOf('nir'), classes: urlOf('classes') },
  };
}
