import { Delaunay } from 'd3-delaunay';

const SPACING_M = 340;
const METRES_PER_DEGREE = 111320;
// Pulling each outline in a little leaves room for hedges and tracks.
const INSET = 0.975;

/** Adjoining, irregular polygons around a [lon, lat] centre: Voronoi cells of a shaken grid. */
export function generateParcels({ count, centre: [lon, lat], random }) {
  const side = Math.ceil(Math.sqrt(count) * 1.3) + 5;
  const shaken = (index) => (index - side / 2 + random() * 0.9) * SPACING_M;
  const sites = Array.from({ length: side * side }, (_, i) => [
    shaken(i % side),
    shaken(Math.floor(i / side)),
  ])
    .filter(() => random() > 0.15)
    .sort((a, b) => Math.hypot(...a) - Math.hypot(...b));
  const reach = side * SPACING_M;
  const cells = Delaunay.from(sites).voronoi([-reach, -reach, reach, reach]);

  const rounded = (degrees) => Number(degrees.toFixed(6));
  const toLonLat = (x, y) => [
    rounded(lon + x / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180)),
    rounded(lat + y / METRES_PER_DEGREE),
  ];

  return sites.slice(0, count).map(([siteX, siteY], i) => ({
    type: 'Polygon',
    coordinates: [
      cells
        .cellPolygon(i)
        .map(([x, y]) => toLonLat(siteX + (x - siteX) * INSET, siteY + (y - siteY) * INSET)),
    ],
  }));
}
