import "./src/prepareRuntime";

import { deviceServices } from "./src/services/deviceServices";
import { registerServiceWorker } from "./src/services/serviceWorker";
import { startApp } from "./src/startApp";

startApp(deviceServices);
registerServiceWorker();
