import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { refreshStale } from '@/api/query-client';
import { Reminders } from '@/features/reminders/Reminders';
import { useColors, useScheme } from '@/theme/colors';
import { useIsWide } from '@/theme/layout';
import { BottomBar, TopBar } from './NavigationBar';
import { linking, stackedScreens, type RootParams } from './routes';
import { TABS, type Tab, type TabParams } from './tabs';

const Stack = createNativeStackNavigator();
const TabStack = createBottomTabNavigator<TabParams>();

/** Its bar is drawn by `Navigator`, so that it stays in sight over stacked screens. */
function Tabs() {
  return (
    <TabStack.Navigator
      tabBar={() => null}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, title, component }) => (
        <TabStack.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </TabStack.Navigator>
  );
}

const Screens = memo(function Screens() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {Object.entries(stackedScreens).map(([name, { component, title, form }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          // Another record opens over this one, rather than in its place.
          getId={({ params }) => (params as { id?: string } | undefined)?.id}
          options={{ title, animation: form ? 'slide_from_bottom' : 'default' }}
        />
      ))}
    </Stack.Navigator>
  );
});

export function Navigator() {
  const navigation = useNavigationContainerRef<RootParams>();
  const [place, setPlace] = useState({ tab: 'Home' as Tab['name'], isForm: false });
  const [isReady, setReady] = useState(false);
  const { paper } = useColors();
  const dark = useScheme() === 'dark';
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: paper } }),
    [dark, paper],
  );
  const isWide = useIsWide();

  function notePlace() {
    const name = navigation.getCurrentRoute()?.name ?? '';
    const tabs = navigation.getRootState()?.routes[0]?.state;
    const tab = TABS.find((each) => each.name === tabs?.routes[tabs.index ?? 0]?.name)?.name;
    setPlace({ tab: tab ?? 'Home', isForm: stackedScreens[name]?.form === true });
    setReady(true);
    void refreshStale();
  }
  const bar = {
    current: place.tab,
    onOpen: (screen: Tab['name']) => navigation.navigate('Tabs', { screen }, { pop: true }),
  };

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: (options) => `${options?.title as string} · Pacemark` }}
      onReady={notePlace}
      onStateChange={notePlace}
    >
      {isWide && <TopBar {...bar} />}
      <View role="main" className="flex-1">
        <Screens />
      </View>
      {!isWide && !place.isForm && <BottomBar {...bar} />}
      {isReady && <Reminders />}
    </NavigationContainer>
  );
}
