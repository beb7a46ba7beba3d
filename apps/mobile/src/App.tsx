import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import { i18n } from "@quarterbeat/i18n";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useRef } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { watchConnection } from "./api/connection";
import { setServerUrl } from "./api/http";
import { ConfirmHost } from "./components/common/confirm";
import { ToastHost } from "./components/common/ToastHost";
import { Navigation } from "./navigation/Navigation";
import { type Services, ServicesContext } from "./services/services";
import { SignedInScope } from "./session/SignedInScope";
import { restoreSession, useSessionStore } from "./session/sessionStore";
import { ThemeScope } from "./theme/ThemeScope";
import { useScheme } from "./theme/theme";

export function App({ services }: { services: Services }): ReactNode {
  const [hasFonts, fontError] = useFonts({ Nunito_400Regular, Nunito_700Bold, Nunito_800ExtraBold });
  const { isRestored, session } = useSessionStore();
  const hasLaunched = useRef(false);
  const scheme = useScheme();
  const isReady = isRestored && (hasFonts || fontError !== null);

  useEffect(() => {
    setServerUrl(services.serverUrl);
    watchConnection();
    restoreSession();
  }, [services]);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeScope>
              <StatusBar style={scheme === "dark" ? "light" : "dark"} />
              {session ? (
                <SignedInScope key={session.token} session={session}>
                  <Navigation hasLaunched={hasLaunched} />
                </SignedInScope>
              ) : (
                <Navigation hasLaunched={hasLaunched} />
              )}
              <ConfirmHost />
              <ToastHost />
            </ThemeScope>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
