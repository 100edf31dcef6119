import { useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { Fill } from '../Row.jsx';
import { useBackButton } from '../useBackButton.js';

// Sheets and dialogs are plain views above the app. iOS cannot show one native modal while
// another, or a system picker, is opening or closing.
const useLayers = create(() => ({ layers: new Map() }));

function changeLayers(change) {
  const layers = new Map(useLayers.getState().layers);
  change(layers);
  useLayers.setState({ layers });
}

/** Draws its children over the whole app while it is mounted. Back calls `onClose`. */
export function Overlay({ children, onClose }) {
  const id = useId();
  useLayoutEffect(() => changeLayers((layers) => layers.set(id, { id, children, onClose })));
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => changeLayers((layers) => layers.delete(id));
  }, [id]);
  return null;
}

export function OverlayHost({ children }) {
  const layers = [...useLayers((state) => state.layers).values()];
  const top = layers.at(-1);
  useBackButton(top?.onClose);

  return (
    <>
      <Fill aria-hidden={!!top} collapsable={false}>
        {children}
      </Fill>
      {layers.map((layer) => (
        <Fill
          key={layer.id}
          aria-hidden={layer !== top}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {layer.children}
        </Fill>
      ))}
    </>
  );
}
