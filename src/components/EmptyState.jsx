import { ScrollView, StyleSheet, View } from 'react-native';
import { colours, radii, space } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Spinner } from './Spinner.jsx';

/** An empty, failed or, with `busy`, loading screen. Its buttons are children. */
export function EmptyState({ icon, busy, title, text, children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.halo}>
        {busy ? (
          <Spinner label={title} size="large" />
        ) : (
          <Icon name={icon} size={56} colour={colours.green} />
        )}
      </View>
      <AppText kind="title" role="heading" centred>
        {title}
      </AppText>
      {!!text && (
        <AppText muted centred>
          {text}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  halo: {
    width: 112,
    height: 112,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.md,
    borderRadius: radii.pill,
    backgroundColor: colours.greenWash,
  },
  actions: { gap: space.sm, marginTop: space.lg },
});
