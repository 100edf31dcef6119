export const MAX_USABLE_CLOUD_PCT = 60;
export const OFFLINE_SCENE_DAYS = 183;

/** The most that one call may ask for. */
export const SCENE_BATCH = { fields: 25, tiles: 200 };

export const isUsableScene = (scene) =>
  scene.cloudPct <= MAX_USABLE_CLOUD_PCT && Number.isFinite(scene.meanNdvi);

/** A list with scenes added, each in place of any of its date, newest first. */
export function withScenes(scenes, added) {
  const byDate = new Map([...scenes, ...added].map((scene) => [scene.date, scene]));
  return [...byDate.values()].sort((a, b) => (a.date < b.date ? 1 : -1));
}

export const NDVI_BANDS = [
  { id: 'bare', from: -1, to: 0.2 },
  { id: 'moderate', from: 0.2, to: 0.5 },
  { id: 'healthy', from: 0.5, to: 1 },
];

export const NDVI_RAMP = [
  { value: 0, colour: '#a50026' },
  { value: 0.2, colour: '#e8502f' },
  { value: 0.35, colour: '#fba84f' },
  { value: 0.5, colour: '#f3e96b' },
  { value: 0.65, colour: '#8fcc5a' },
  { value: 0.8, colour: '#24994a' },
  { value: 1, colour: '#00522b' },
];

/** Cloud, shadow, snow and missing data: a blue grey that is nowhere on the ramp. */
export const HIDDEN_PIXEL_COLOUR = '#c3ccd6';

/** The ramp's colour at an NDVI value, as hex. */
export function ndviColour(value) {
  const next = NDVI_RAMP.findIndex((stop) => stop.value >= value);
  if (next <= 0) return NDVI_RAMP.at(next).colour;
  const [low, high] = [NDVI_RAMP[next - 1], NDVI_RAMP[next]];
  const share = (value - low.value) / (high.value - low.value);
  const channels = [1, 3, 5].map((at) => {
    const [from, to] = [low, high].map(({ colour }) => parseInt(colour.slice(at, at + 2), 16));
    return Math.round(from + (to - from) * share);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

const boundaryKeys = new WeakMap();

/** A short name for a boundary's shape, by which scenes of an earlier one are told apart. */
export function boundaryKeyOf(boundary) {
  if (!boundaryKeys.has(boundary)) {
    // A hash of the numbers: the Fields list needs 500 of these, and SHA-1 is slow on Hermes.
    let hash = 1;
    for (const degrees of boundary.coordinates.flat(Infinity)) {
      hash = Math.imul(hash ^ Math.round(degrees * 1e7), 0x9e3779b1);
      hash ^= hash >>> 15;
    }
    boundaryKeys.set(boundary, (hash >>> 0).toString(36));
  }
  return boundaryKeys.get(boundary);
}
