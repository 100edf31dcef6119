import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { colours, radii, space } from '../src/constants/theme.js';
import { hideDevNotice, showDevNotice, useDevNotice } from './devNotice.js';

/** A strip under the app with the dev notice and, when signed out, the way into the demo farm. */
export function DevPanel({ session, openDemoFarm }) {
  const signedOut = useStore(session, (state) => state.status === 'signedOut');
  const { notice } = useDevNotice();
  const [opening, setOpening] = useState(false);
  if (!signedOut && !notice) return null;

  async function open() {
    setOpening(true);
    await openDemoFarm().catch((error) =>
      showDevNotice('The demo farm did not open', error.message),
    );
    setOpening(false);
  }

  return (
    <View style={styles.panel} testID="dev-panel">
      {notice && (
        <Pressable role="button" onPress={hideDevNotice}>
          <Text style={styles.text}>
            {notice.title}:{' '}
            <Text testID="dev-notice" selectable style={styles.strong}>
              {notice.text}
            </Text>
          </Text>
        </Pressable>
      )}
      {signedOut && (
        <Pressable role="button" disabled={opening} onPress={open} style={styles.button}>
          <Text style={[styles.text, styles.strong]}>
            {opening ? 'Opening…' : 'Open the demo farm'}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.lg, gap: space.md, backgroundColor: colours.forestLight },
  text: { color: colours.white, fontSize: 16, textAlign: 'center' },
  strong: { fontWeight: 'bold' },
  button: {
    padding: space.md,
    borderWidth: 1,
    borderColor: colours.lime,
    borderRadius: radii.card,
  },
});
