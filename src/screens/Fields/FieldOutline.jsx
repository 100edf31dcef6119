import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '../../components/map/Drawing.jsx';
import { colours, radii } from '../../constants/theme.js';
import { shapesInView } from '../../domain/fields/detail.js';
import { geometryBounds, scaleBounds } from '../../domain/fields/geometry.js';
import { fitViewport } from '../../domain/fields/viewport.js';

const SIZE = { width: 52, height: 52 };

/** A field's shape as a thumbnail. */
export const FieldOutline = memo(function FieldOutline({ boundary, fill = colours.white }) {
  const view = scaleBounds(geometryBounds(boundary), 1.3);
  const shape = { id: 'field', geometry: boundary, fill, stroke: colours.forest, strokeWidth: 1.2 };
  return (
    <View style={styles.frame}>
      <Drawing viewport={fitViewport(view, SIZE)} shapes={shapesInView([shape], view)} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: radii.cell, backgroundColor: colours.greyWash },
});
