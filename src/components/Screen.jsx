import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centredColumn, colours, space } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { HeaderButton } from './IconButton.jsx';
import { Fill } from './Row.jsx';

const LONG_TITLE = 28;

/**
 * The forest header over a screen, clear of the system bars and the keyboard. Outside the tabs
 * it has a back button, unless `leading` replaces it. `footer` stays in view.
 */
export function Screen({ title, leading, actions, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = inTabs ? 0 : insets.bottom;
  const back = !inTabs && (
    <HeaderButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.header, { paddingTop: insets.top, minHeight: insets.top + 56 }]}>
        {leading || back}
        <AppText
          kind={title.length > LONG_TITLE ? 'strong' : 'title'}
          role="heading"
          colour={colours.lime}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
      <Fill style={{ marginBottom: bottomInset }}>
        <Fill>{children}</Fill>
        {footer && (
          <View style={styles.footer}>
            <View style={[styles.column, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </Fill>
    </KeyboardAvoidingView>
  );
}

/** A scrolling column of cards or inputs. */
export function Page({ contentContainerStyle, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    backgroundColor: colours.forest,
  },
  title: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.xs },
  column: {
    ...centredColumn,
    gap: space.lg,
    padding: space.lg,
  },
  footer: { borderTopWidth: 1, borderColor: colours.line },
  footerContent: { gap: space.sm, paddingVertical: space.md },
});
