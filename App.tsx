import "./global.css";

import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "@/components/app/ErrorBoundary";
import { StoreLoader } from "@/components/app/StoreLoader";
import { ServicesContext } from "@/context/ServicesContext";
import { SnackbarProvider } from "@/context/SnackbarContext";
import { RootNavigator } from "@/navigation/RootNavigator";
import type { AppServices } from "@/types/services";

export function App({ services }: { services: AppServices }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreLoader>
              <ErrorBoundary>
                <SnackbarProvider>
                  <RootNavigator />
                </SnackbarProvider>
              </ErrorBoundary>
            </StoreLoader>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
