// Three tabs inside one stack.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { StackRoutes, TabRoutes } from '../constants/routes';
import { useIsMotionReduced } from '../hooks/useAccessibility';
import { BundleScreen } from '../views/bundle/BundleScreen';
import { ItemScreen } from '../views/item/ItemScreen';
import { ItemTextScreen } from '../views/item/ItemTextScreen';
import { ReviewScreen } from '../views/review/ReviewScreen';
import { SettingsScreen } from '../views/settings/SettingsScreen';
import { TagsScreen } from '../views/tags/TagsScreen';
import { WorkspaceScreen } from '../views/workspace/WorkspaceScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

// eslint-disable-next-line @typescript-eslint/no-require-imports -- `getComponent` must return synchronously.
const loadGestureScreens = (): typeof import('./gestureScreens') => require('./gestureScreens');

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Workspace" component={WorkspaceScreen} />
      <Tabs.Screen name="Queue" getComponent={() => loadGestureScreens().QueueRoute} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: useIsMotionReduced() ? 'none' : 'default' }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Item" component={ItemScreen} />
      <Stack.Screen name="ItemText" component={ItemTextScreen} />
      <Stack.Screen name="Picture" getComponent={() => loadGestureScreens().PictureRoute} />
      <Stack.Screen name="Barcode" getComponent={() => loadGestureScreens().BarcodeRoute} />
      <Stack.Screen name="Bundle" component={BundleScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Tags" component={TagsScreen} />
    </Stack.Navigator>
  );
}
