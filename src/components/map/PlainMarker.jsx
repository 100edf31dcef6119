import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { toPosition, toScreen } from '../../domain/fields/viewport.js';
import { Touchable } from '../Touchable.jsx';

export function PlainMarker({ marker, viewport, events }) {
  const { id, position, label, glyph, width, height, anchor, layer, passive, draggable } = marker;
  const [grip, setGrip] = useState(null);
  const [heldAt, setHeldAt] = useState(null);
  const [x, y] = toScreen(viewport, heldAt ?? position);
  if (!heldAt && (x < 0 || y < 0 || x > viewport.width || y > viewport.height)) return null;

  const place = { left: x - width * anchor[0], top: y - height * anchor[1], zIndex: layer };
  if (passive) return <View style={[styles.marker, styles.passive, place]}>{glyph}</View>;

  const under = ({ absoluteX, absoluteY }) =>
    grip ? toPosition(viewport, [absoluteX - grip.x, absoluteY - grip.y]) : position;
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(!!draggable)
    .minDistance(4)
    .onBegin(({ absoluteX, absoluteY }) => setGrip({ x: absoluteX - x, y: absoluteY - y }))
    .onStart(() => setGrip((held) => ({ ...held, dragged: true })))
    .onUpdate((finger) => {
      setHeldAt(under(finger));
      events.onMarkerMove(id, under(finger));
    })
    .onEnd((finger) => {
      setHeldAt(null);
      events.onMarkerDrag(id, under(finger));
    });

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={[styles.marker, place]}>
        <Touchable aria-label={label} onPress={() => grip?.dragged || events.onMarkerPress(marker)}>
          {glyph}
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  passive: { pointerEvents: 'none' },
});
