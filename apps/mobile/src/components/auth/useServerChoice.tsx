import Server from "lucide-react-native/icons/server";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useServerAddress } from "../../session/serverAddress";
import { Button } from "../common/Button";
import { ServerStep } from "./ServerStep";

/** On a phone: a `link` that names the server, and a `step` to show in place of the screen while it is chosen. */
export function useServerChoice(): { link?: ReactNode; step?: ReactNode } {
  const { t } = useTranslation();
  const { url } = useServerAddress();
  const [isChoosing, setIsChoosing] = useState(false);
  if (Platform.OS === "web") return {};
  if (isChoosing || !url) return { step: <ServerStep onDone={() => setIsChoosing(false)} /> };
  const label = t("device.server.current", { host: url.replace("https://", "") });
  return { link: <Button variant="plain" icon={Server} label={label} onPress={() => setIsChoosing(true)} /> };
}
