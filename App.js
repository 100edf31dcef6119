import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from './src/components/ErrorBoundary.jsx';
import { colours } from './src/constants/theme.js';
import { i18n } from './src/locales/index.js';
import { RootNavigator } from './src/navigation/RootNavigator.jsx';
import { AppContext } from './src/store/context.js';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

SplashScreen.preventAutoHideAsync();

export function App({ services, session }) {
  const app = useMemo(() => ({ services, session }), [services, session]);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const started = useStore(session, (state) => state.status !== 'starting');
  const ready = started && (fontsLoaded || !!fontError);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <AppContext value={app}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView style={styles.app}>
          <SafeAreaProvider>
            <StatusBar style="light" />
            <ErrorBoundary>{ready && <RootNavigator />}</ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </AppContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colours.page } });
