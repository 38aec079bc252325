import { createBottomTabNavigator, type BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, type ComponentType, type ReactElement } from 'react';

import { useColors } from '@/hooks/useTheme';

import { useNavigationStore, type TabName, type TabRequest } from './navigationStore';
import { TAB_COMPONENTS } from './registry';
import { IsOnTopContext, IsTabContext, useIsScreenOnTop } from './screenContext';
import { TabBar } from './TabBar';

/** `request` is the latest `openTab` call that passed parameters to the tab. */
type TabRoutes = Record<TabName, { request?: TabRequest } | undefined>;

const Tab = createBottomTabNavigator<TabRoutes>();

function TabScreen({ route }: BottomTabScreenProps<TabRoutes>): ReactElement {
  const isFocused = useIsFocused();
  const areTabsOnTop = useIsScreenOnTop();
  const request = route.params?.request;
  const Component: ComponentType = TAB_COMPONENTS[route.name];
  return (
    <IsOnTopContext value={areTabsOnTop && isFocused}>
      <Component key={request?.key} {...request?.params} />
    </IsOnTopContext>
  );
}

export function Tabs(): ReactElement {
  const colors = useColors();
  const navigation = useNavigationContainerRef<TabRoutes>();
  const request = useNavigationStore((state) => state.tabRequest);

  useEffect(() => {
    if (!request) return;
    navigation.navigate(request.name, request.params ? { request } : {}, { merge: true });
  }, [navigation, request]);

  return (
    <IsTabContext value>
      <NavigationContainer ref={navigation} documentTitle={{ enabled: false }}>
        <Tab.Navigator
          initialRouteName={request?.name}
          tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
          screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
        >
          <Tab.Screen name="Measure" component={TabScreen} />
          <Tab.Screen name="Map" component={TabScreen} />
          <Tab.Screen name="History" component={TabScreen} />
          <Tab.Screen name="Account" component={TabScreen} />
        </Tab.Navigator>
      </NavigationContainer>
    </IsTabContext>
  );
}
