import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, renderAsync } from '@testing-library/react-native';
import { usePolling } from '../../src/store/usePolling.js';

const Tabs = createBottomTabNavigator();
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => jest.useFakeTimers());

async function showPollingTab(options) {
  const navigation = createNavigationContainerRef();
  const times = [];
  const work = () => times.push(Date.now());
  function Polling() {
    usePolling(work, 1000, options);
    return null;
  }
  await renderAsync(
    <NavigationContainer ref={navigation}>
      <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="Polling" component={Polling} />
        <Tabs.Screen name="Other">{() => null}</Tabs.Screen>
      </Tabs.Navigator>
    </NavigationContainer>,
  );
  return { times, open: (name) => act(async () => navigation.navigate(name)) };
}

test('polling backs off, rests behind another tab, and starts again on return', async () => {
  const { times, open } = await showPollingTab({ slowestMs: 1500 });
  await wait(7000);
  expect(times.slice(1).map((time, i) => time - times[i])).toEqual([1000, 1200, 1440, 1500, 1500]);
  await open('Other');
  await wait(60000);
  expect(times).toHaveLength(6);
  await open('Polling');
  await wait(1000);
  expect(times).toHaveLength(8);
});

test('nothing is asked while polling is not enabled', async () => {
  const { times } = await showPollingTab({ enabled: false });
  await wait(7000);
  expect(times).toEqual([]);
});
