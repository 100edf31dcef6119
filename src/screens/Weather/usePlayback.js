import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const FRAME_MS = 600;
// A rest on the newest frame shows where the loop ends.
const LAST_FRAME_MS = 1800;

/** Loops through radar frames, from the newest on. It waits for a frame that has not loaded. */
export function usePlayback(frames) {
  const [playing, setPlaying] = useState(!useReducedMotion());
  const [time, setTime] = useState(null);
  const found = frames.findIndex((frame) => frame.time === time);
  const index = found < 0 ? frames.length - 1 : found;
  const beside = (steps) => frames.at((index + steps) % frames.length);

  const nextTime = playing && beside(1)?.overlays && beside(1).time;
  const delay = index === frames.length - 1 ? LAST_FRAME_MS : FRAME_MS;
  useEffect(() => {
    if (!nextTime) return;
    const timer = setTimeout(() => setTime(nextTime), delay);
    return () => clearTimeout(timer);
  }, [nextTime, delay]);

  return {
    frame: frames[index],
    index,
    playing,
    toggle: () => setPlaying(!playing),
    step(steps) {
      setPlaying(false);
      setTime(beside(steps).time);
    },
  };
}
