import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import { i18n } from "@quarterbeat/i18n";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { I18nextProvider } from "react-i18next";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ConfirmHost } from "./components/common/confirm";
import { KeyboardProvider } from "./components/common/keyboard";
import { ToastHost } from "./components/common/ToastHost";
import { CrashBoundary } from "./components/crash/CrashBoundary";
import { SwipeRoot } from "./components/item/SwipeToFinish";
import { Navigation } from "./navigation/Navigation";
import { type Services, ServicesContext } from "./services/services";
import { SignedInScope } from "./session/SignedInScope";
import { useSessionStore } from "./session/sessionStore";
import { ThemeScope } from "./theme/ThemeScope";
import { useNativeAppearance, useScheme } from "./theme/theme";
import { useLaunch } from "./useLaunch";

export function App({ services }: { services: Services }): ReactNode {
  const [hasFonts, fontError] = useFonts({ Nunito_400Regular, Nunito_700Bold, Nunito_800ExtraBold });
  const { session } = useSessionStore();
  const scheme = useScheme();
  useNativeAppearance();
  const isReady = useLaunch(services) && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <SwipeRoot>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeScope>
                <StatusBar style={scheme === "dark" ? "light" : "dark"} />
                <CrashBoundary>
                  {session ? (
                    <SignedInScope key={session.token} session={session}>
                      <Navigation />
                    </SignedInScope>
                  ) : (
                    <Navigation />
                  )}
                </CrashBoundary>
                <ConfirmHost />
                <ToastHost />
              </ThemeScope>
            </KeyboardProvider>
          </SafeAreaProvider>
        </SwipeRoot>
      </I18nextProvider>
    </ServicesContext>
  );
}
