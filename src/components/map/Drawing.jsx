import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { screenBox, svgPath } from '../../domain/fields/viewport.js';

const Shape = memo(function Shape({ viewport, geometry, fill, stroke, strokeWidth }) {
  return (
    <Path
      d={svgPath(viewport, geometry)}
      fill={fill}
      fillRule="evenodd"
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    />
  );
});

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
        {shapes.map(({ id, ...shape }) => (
          <Shape key={id} viewport={viewport} {...shape} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  drawing: { overflow: 'hidden', pointerEvents: 'none' },
  layer: { position: 'absolute' },
});
