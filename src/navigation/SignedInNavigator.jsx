import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { showToast } from '../components/index.js';
import { ConfirmDialog } from '../components/overlay/ConfirmDialog.jsx';
import { clearFeedback } from '../components/overlay/feedback.js';
import { OverlayHost } from '../components/overlay/Overlay.jsx';
import { Toast } from '../components/overlay/Toast.jsx';
import { i18n } from '../locales/index.js';
import { useRecords } from '../store/context.js';
import { FormatContext } from '../store/format.js';
import { useSettings } from '../store/settings.js';
import { createFormat } from '../utils/format.js';
import { STACK_SCREENS } from './routes.js';
import { TabNavigator } from './TabNavigator.jsx';
import { useLanguage } from './useLanguage.js';

const Stack = createNativeStackNavigator();
// From iOS 26 on, a swipe anywhere would go back, over sliders and maps too.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function SignedInNavigator() {
  const { language: chosen, areaUnit } = useSettings();
  const { t, language } = useLanguage(chosen);
  const format = useMemo(() => createFormat({ language, areaUnit, t }), [language, areaUnit, t]);

  const setAside = useRecords((state) => state.setAside);
  useEffect(() => {
    if (setAside) showToast(i18n.t('common.setAside'), { fault: true });
  }, [setAside]);

  // One user's question or message must not greet the next.
  useEffect(() => clearFeedback, []);

  return (
    <FormatContext value={format}>
      <NavigationContainer documentTitle={{ enabled: false }}>
        <OverlayHost>
          <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {Object.entries(STACK_SCREENS).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </OverlayHost>
        <ConfirmDialog />
        <Toast />
      </NavigationContainer>
    </FormatContext>
  );
}
