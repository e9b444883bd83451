import { EmergencyScreen } from "@/features/alerts/EmergencyScreen";
import { ForgotPasswordScreen } from "@/features/auth/ForgotPasswordScreen";
import { RegisterScreen } from "@/features/auth/RegisterScreen";
import { ResetPasswordScreen } from "@/features/auth/ResetPasswordScreen";
import { SignInScreen } from "@/features/auth/SignInScreen";
import { AddDeviceScreen } from "@/features/devices/AddDeviceScreen";
import { DeviceDetailsScreen } from "@/features/devices/DeviceDetailsScreen";
import { EditDeviceScreen } from "@/features/devices/EditDeviceScreen";
import { SosContactsScreen } from "@/features/devices/SosContactsScreen";
import { FenceEditorScreen } from "@/features/fences/FenceEditorScreen";
import { FencesScreen } from "@/features/fences/FencesScreen";
import { HealthScreen } from "@/features/health/HealthScreen";
import { HistoryScreen } from "@/features/history/HistoryScreen";
import { SafetyCheckScreen } from "@/features/safetyCheck/SafetyCheckScreen";
import { AppInfoScreen } from "@/features/settings/AppInfoScreen";
import { DeleteAccountScreen } from "@/features/settings/DeleteAccountScreen";
import { PrivacyScreen } from "@/features/settings/PrivacyScreen";
import { JoinShareScreen } from "@/features/sharing/JoinShareScreen";
import { SharingScreen } from "@/features/sharing/SharingScreen";
import type { StackParamList } from "@/lib/navigation";
import { useIsSignedIn } from "@/stores/sessionStore";
import { useTheme } from "@/theme";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useState, type ReactNode } from "react";
import { ErrorBoundary } from "./ErrorBoundary";
import { InviteLinkHandler } from "./InviteLinkHandler";
import { SignedInEffects } from "./SignedInEffects";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const [isReady, setIsReady] = useState(false);
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setIsReady(true);
        hideSplashScreen();
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, navigation }) => (
          <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</ErrorBoundary>
        )}
      >
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
            <Stack.Screen name="DeviceDetails" component={DeviceDetailsScreen} />
            <Stack.Screen name="EditDevice" component={EditDeviceScreen} />
            <Stack.Screen name="SosContacts" component={SosContactsScreen} />
            <Stack.Screen name="Fences" component={FencesScreen} />
            <Stack.Screen name="FenceEditor" component={FenceEditorScreen} />
            <Stack.Screen name="Health" component={HealthScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Sharing" component={SharingScreen} />
            <Stack.Screen name="JoinShare" component={JoinShareScreen} />
            <Stack.Screen name="SafetyCheck" component={SafetyCheckScreen} />
            <Stack.Screen
              name="Emergency"
              component={EmergencyScreen}
              options={{ animation: "fade", gestureEnabled: false }}
            />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="About" component={AppInfoScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Register" component={RegisterScreen} />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          </>
        )}
      </Stack.Navigator>
      {isReady && <InviteLinkHandler />}
      {isReady && isSignedIn && <SignedInEffects />}
    </NavigationContainer>
  );
}
