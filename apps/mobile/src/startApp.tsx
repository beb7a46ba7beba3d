import "./theme/global.css";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "./App";
import type { Services } from "./services/services";

export function startApp(services: Services): void {
  services.crashes.start();
  preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
