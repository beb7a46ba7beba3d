import { Platform } from "react-native";

import type { Stop } from "./services";

/** Tells when another browser tab changes a stored key that begins with `prefix`. */
export function watchOtherTabs(prefix: string, onChange: () => void): Stop {
  if (Platform.OS !== "web") return () => undefined;
  const listener = ({ key }: StorageEvent): unknown => key?.startsWith(prefix) && onChange();
  addEventListener("storage", listener);
  return () => removeEventListener("storage", listener);
}
