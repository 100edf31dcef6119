import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { TOUCH, colours, radii } from '../../constants/theme.js';
import { AppText } from '../AppText.jsx';
import { seeThrough } from './shapes.js';

export const NAME_SIZE = { width: 104, height: 22 };

const Drawn = (props) => <Svg width={TOUCH} height={TOUCH} viewBox="-22 -22 44 44" {...props} />;

const Pin = ({ fill }) => (
  <Drawn>
    <Path
      d="M0 21C-4 13-13 5-13-5a13 13 0 0 1 26 0C13 5 4 13 0 21Z"
      fill={fill}
      stroke={colours.white}
      strokeWidth={2}
    />
    <Circle cy={-5} r={4.5} fill={colours.white} />
  </Drawn>
);

const Dot = ({ children, ...circle }) => (
  <Drawn>
    <Circle strokeWidth={2} {...circle} />
    {children}
  </Drawn>
);

const Name = ({ label }) => (
  <View style={styles.name}>
    <AppText kind="tag" colour={colours.white} numberOfLines={1} allowFontScaling={false}>
      {label}
    </AppText>
  </View>
);

const TIP = [0.5, 1];
const COMMON = { width: TOUCH, height: TOUCH, anchor: [0.5, 0.5], layer: 2 };
// Pins are blue because red, yellow and green all belong to the NDVI under them.
const KINDS = {
  pin: { anchor: TIP, draw: () => <Pin fill={colours.rain} /> },
  resolved: { anchor: TIP, layer: 1, draw: () => <Pin fill={colours.grey} /> },
  corner: { draw: () => <Dot r={8} fill={colours.white} stroke={colours.forest} /> },
  last: { draw: () => <Dot r={8} fill={colours.lime} stroke={colours.forest} /> },
  chosen: {
    layer: 3,
    draw: () => <Dot r={12} fill={colours.forest} stroke={colours.lime} strokeWidth={5} />,
  },
  midpoint: {
    layer: 1,
    draw: () => (
      <Dot r={9} fill={colours.scrim}>
        <Path d="M-4 0h8M0-4v8" stroke={colours.white} strokeWidth={2} strokeLinecap="round" />
      </Dot>
    ),
  },
  here: {
    layer: 0,
    passive: true,
    draw: () => <Dot r={8} fill={colours.rain} stroke={colours.white} strokeWidth={3} />,
  },
  name: { ...NAME_SIZE, layer: 0, passive: true, draw: (label) => <Name label={label} /> },
};

const lookOf = (kind) => ({ ...COMMON, ...KINDS[kind] });

const Glyph = memo(function Glyph({ kind, label }) {
  const { width, height, draw } = lookOf(kind);
  return (
    <View aria-hidden collapsable={false} style={[styles.glyph, { width, height }]}>
      {draw(label)}
    </View>
  );
});

/** Adds what a surface needs to draw a marker: its `glyph`, size, `anchor` and `layer`. */
export function withLook({ kind = 'pin', ...marker }) {
  const { draw, ...look } = lookOf(kind);
  return { ...marker, ...look, kind, glyph: <Glyph kind={kind} label={marker.label} /> };
}

const styles = StyleSheet.create({
  glyph: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  name: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: seeThrough(colours.forest, 0.75),
  },
});
