import { setApiUrl } from "@/api/httpClient";
import { queryClient } from "@/api/queryClient";
import { i18n } from "@/i18n";
import { runInBackground } from "@/lib/runInBackground";
import { PlatformServicesContext, type PlatformServices } from "@/services/PlatformServices";
import { QueryClientProvider } from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ComponentType, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AppearanceProvider } from "./AppearanceProvider";
import { ErrorBoundary } from "./ErrorBoundary";
import { RootNavigator } from "./RootNavigator";
import { useSessionLifecycle } from "./useSessionLifecycle";

function App({ services }: { services: PlatformServices }): ReactNode {
  const isRestored = useSessionLifecycle(services.tokenStorage);
  if (!isRestored) return null;
  return (
    <PlatformServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppearanceProvider>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </AppearanceProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nextProvider>
    </PlatformServicesContext>
  );
}

/** Returns the root component of the app, running on `services`. */
export function createApp(services: PlatformServices): ComponentType {
  setApiUrl(services.apiUrl);
  runInBackground("Holding the splash screen", preventAutoHideAsync());
  return App.bind(null, { services });
}
