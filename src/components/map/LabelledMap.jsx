import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { fieldAt } from '../../domain/fields/geometry.js';
import { placeLabels } from '../../domain/fields/labels.js';
import { Fill } from '../Row.jsx';
import { FarmMap } from './FarmMap.jsx';
import { NAME_SIZE } from './markers.jsx';
import { useSize } from './useSize.js';

const nameOf = (field) => field.name;

/** A FarmMap that labels those `fields` that have room, and reports a tap on one. */
export function LabelledMap({ fields, labelOf = nameOf, labelSize = NAME_SIZE, onField, ...map }) {
  const [size, onLayout] = useSize();
  const [view, setView] = useState(null);

  const labels = useMemo(
    () =>
      (view && size ? placeLabels(fields, view, size, labelSize) : []).map(
        ({ field, position }) => ({
          id: field.id,
          kind: 'name',
          label: labelOf(field),
          position,
        }),
      ),
    [fields, view, size, labelOf, labelSize],
  );

  function onPress(position) {
    const field = fieldAt(fields, position);
    if (field) onField(field);
  }

  return (
    <Fill onLayout={onLayout}>
      <FarmMap
        {...map}
        markers={labels}
        onPress={onPress}
        onViewChange={setView}
        style={StyleSheet.absoluteFill}
      />
    </Fill>
  );
}
