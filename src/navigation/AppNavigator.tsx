import {
  CommonActions,
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useState, type ReactElement } from 'react';
import { colours } from '../config/theme';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { LearnScreen } from '../screens/learn/LearnScreen';
import { LessonScreen } from '../screens/lesson/LessonScreen';
import { LiveScreen } from '../screens/live/LiveScreen';
import { NoticeScreen } from '../screens/notice/NoticeScreen';
import { PairingScreen } from '../screens/pairing/PairingScreen';
import { PlanDetailScreen } from '../screens/planDetail/PlanDetailScreen';
import { PlansScreen } from '../screens/plans/PlansScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { RouteParameters } from './routes';
import { TabBar, type TabName } from './TabBar';

const Stack = createNativeStackNavigator<RouteParameters>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colours.screen },
};

const ScreenStack = memo((): ReactElement => {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      <Stack.Group screenOptions={{ animation: 'none', gestureEnabled: false }}>
        <Stack.Screen name="Live" component={LiveScreen} />
        <Stack.Screen name="Plans" component={PlansScreen} />
        <Stack.Screen name="Learn" component={LearnScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Group>
      <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
      <Stack.Screen name="Lesson" component={LessonScreen} />
      <Stack.Screen name="Pairing" component={PairingScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Notice">
        {({ navigation }) => <NoticeScreen onContinue={navigation.goBack} />}
      </Stack.Screen>
    </Stack.Navigator>
  );
});

/** One native stack whose permanent root is Live View, under one tab bar. */
export function AppNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<RouteParameters>();
  const [routeName, setRouteName] = useState('Live');

  // Live keeps its key; `navigate` would mount a second camera.
  const selectTab = (name: TabName): void =>
    navigationRef.dispatch(({ routes: [liveRoute] }) => {
      const root = { key: liveRoute.key, name: liveRoute.name };
      return CommonActions.reset({ routes: name === 'Live' ? [root] : [root, { name }] });
    });

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onStateChange={state => state && setRouteName(state.routes[state.index].name)}
    >
      <ScreenStack />
      <TabBar routeName={routeName} onSelect={selectTab} />
    </NavigationContainer>
  );
}
