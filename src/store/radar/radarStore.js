import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { radarTilesFor, tileBounds, tileKey } from '../../domain/weather/index.js';

// Four views of seven frames, so that panning back costs nothing.
const PICTURES_KEPT = 112;

const pictureKey = (time, tile) => `${time}/${tileKey(tile)}`;

/**
 * The last hour of radar for a map that opens on `firstView`. Each of `frames` has a `time`, and
 * `overlays` only once all of its tiles are here: a gap would look like dry weather.
 */
export function createRadarStore({ callFunction }, firstView) {
  const store = createStore(() => ({ frames: [], credit: null, error: null }));
  const pictures = new Map();
  const inTurn = pLimit(1);
  let times = [];
  let tiles = radarTilesFor(firstView);

  const missingAt = (time) => tiles.filter((tile) => !pictures.has(pictureKey(time, tile)));

  function frameAt(time) {
    if (missingAt(time).length) return { time };
    const overlays = tiles.map((tile) => ({
      id: tileKey(tile),
      uri: pictures.get(pictureKey(time, tile)),
      bounds: tileBounds(tile),
    }));
    return { time, overlays };
  }

  const publish = () => store.setState({ frames: times.map(frameAt) });

  async function loadTimes() {
    const index = await callFunction('getRadarFrames');
    times = index.times;
    store.setState({ credit: index.credit, error: null });
    publish();
  }

  // Newest first, and always for the view as it is now, however it has moved meanwhile.
  async function loadPictures() {
    for (let time; (time = times.findLast((each) => missingAt(each).length));) {
      const wanted = missingAt(time);
      const uris = await callFunction('getRadarTiles', { time, tiles: wanted }).catch((error) => {
        if (error.code !== 'frame-gone') throw error;
        times = times.filter((each) => each !== time);
        return [];
      });
      uris.forEach((uri, i) => pictures.set(pictureKey(time, wanted[i]), uri));
      for (const key of [...pictures.keys()].slice(0, -PICTURES_KEPT)) pictures.delete(key);
      publish();
    }
  }

  const report = (error) => store.setState({ error });

  /** Asks which frames there are, and fetches what is missing of them. */
  const refresh = () =>
    inTurn(() => loadTimes().then(loadPictures)).then(() => report(null), report);

  return {
    ...store,
    refresh,

    /** Follows the map to other bounds. */
    async show(view) {
      const wanted = radarTilesFor(view);
      if (wanted.map(tileKey).join() === tiles.map(tileKey).join()) return;
      tiles = wanted;
      publish();
      if (times.length) await refresh();
    },
  };
}
