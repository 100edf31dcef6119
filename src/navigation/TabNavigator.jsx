import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon } from '../components/index.js';
import { colours, radii } from '../constants/theme.js';
import { TABS } from './routes.js';

const Tabs = createBottomTabNavigator();

const tabOptions = (icon, label) => ({
  tabBarAccessibilityLabel: label,
  tabBarIcon: ({ focused }) => (
    <View style={[styles.icon, focused && styles.current]}>
      <Icon
        name={focused ? icon : `${icon}-outline`}
        colour={focused ? colours.forest : colours.muted}
      />
    </View>
  ),
  tabBarLabel: ({ focused }) => (
    <AppText
      kind={focused ? 'tag' : 'caption'}
      muted={!focused}
      maxFontSizeMultiplier={1.1}
      style={styles.label}
    >
      {label}
    </AppText>
  ),
});

export function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: 60 + insets.bottom, borderColor: colours.line },
      }}
    >
      {TABS.map(({ name, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={tabOptions(icon, t(`common.tabs.${name}`))}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 54,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  current: { backgroundColor: colours.lime },
  label: { marginTop: 2, marginHorizontal: -5 },
});
