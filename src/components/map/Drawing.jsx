import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { groupBy } from '../../domain/collect.js';
import { screenBox, svgPath } from '../../domain/fields/viewport.js';

// One path for each look, since a path costs far more than its points.
const byLook = (shapes) => [
  ...groupBy(shapes, ({ fill, stroke, strokeWidth }) => [fill, stroke, strokeWidth].join()),
];

/** A still picture of a map's overlays and shapes, with no map under it. */
export const Drawing = memo(function Drawing({ viewport, shapes, overlays = [] }) {
  const { width, height } = viewport;
  return (
    <View aria-hidden style={[styles.drawing, { width, height }]}>
      {overlays.map(({ id, uri, bounds }) => (
        <Image
          key={id}
          testID="map-overlay"
          source={{ uri }}
          resizeMode="stretch"
          fadeDuration={0}
          style={[styles.layer, screenBox(viewport, bounds)]}
        />
      ))}
      <Svg width={width} height={height} style={styles.layer}>
        {byLook(shapes).map(([look, alike]) => (
          <Path
            key={look}
            d={alike.map(({ geometry }) => svgPath(viewport, geometry)).join('')}
            fill={alike[0].fill}
            fillRule="evenodd"
            stroke={alike[0].stroke}
            strokeWidth={alike[0].strokeWidth}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  drawing: { overflow: 'hidden', pointerEvents: 'none' },
  layer: { position: 'absolute' },
});
