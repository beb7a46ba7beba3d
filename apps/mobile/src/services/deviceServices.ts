import axios from "axios";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { crashReporter } from "./crashReporter";
import { pushService } from "./pushService";
import type { Network, Services } from "./services";

const network: Network = {
  request: axios.getAdapter("xhr"),
  openSocket(url, { onMessage, onClose }) {
    const socket = new WebSocket(url);
    socket.onmessage = ({ data }) => onMessage(data);
    socket.onclose = onClose;
    return socket;
  },
};

export const deviceServices: Services = {
  serverUrl: Platform.OS === "web" ? "" : (Constants.expoConfig?.extra?.serverUrl ?? ""),
  version: Constants.expoConfig?.version ?? "",
  network,
  push: pushService,
  crashes: crashReporter,
};
