import { AlertsScreen } from "@/features/alerts/AlertsScreen";
import { DevicesScreen } from "@/features/devices/DevicesScreen";
import { MapScreen } from "@/features/map/MapScreen";
import { SettingsScreen } from "@/features/settings/SettingsScreen";
import type { TabParamList } from "@/lib/navigation";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { ErrorBoundary } from "./ErrorBoundary";
import { FloatingTabBar } from "./FloatingTabBar";

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Devices" component={DevicesScreen} />
      <Tabs.Screen name="Alerts" component={AlertsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
