import "../src/prepareRuntime";

import { deviceServices } from "../src/services/deviceServices";
import { startApp } from "../src/startApp";

startApp({ ...deviceServices });
