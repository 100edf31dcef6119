import { NDVI_RAMP } from '@fieldturn/contract';
import { useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const HEIGHT = 10;

/** NDVI's colours from 0 to 1, as wide as their parent. */
export function Ramp() {
  const id = useId();
  return (
    <Svg aria-hidden width="100%" height={HEIGHT}>
      <Defs>
        <LinearGradient id={id}>
          {NDVI_RAMP.map(({ value, colour }) => (
            <Stop key={value} offset={value} stopColor={colour} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={`url(#${id})`} />
    </Svg>
  );
}
