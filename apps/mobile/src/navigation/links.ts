import { t } from "@quarterbeat/i18n";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Linking, Platform } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { showToast } from "../components/common/toast";
import type { Stop } from "../services/services";
import { SIGNED_OUT_SCREENS, type Target, targetOf } from "./addresses";

type Slot = { target: Target | null };

/** The link that has just been opened, until a screen has answered it. */
export const useOpenedLink = create<Slot>(() => ({ target: null }));

/** The same, if it needs a signed-in person. It outlasts signing up, and the restarts that may take. */
export const useWaitingLink = create(
  persist<Slot>(() => ({ target: null }), {
    name: "waiting-link",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function follow(target: Target | null): void {
  if (!target) return;
  useOpenedLink.setState({ target });
  if (!SIGNED_OUT_SCREENS.includes(target.name)) useWaitingLink.setState({ target });
}

/** Takes a path, a web address or a quarterbeat:// link. */
export function openLink(link: string): void {
  const path = link.replace(/^https?:\/\/[^/?#]*|^[a-z]+:\/\/|#.*$/gi, "");
  const target = targetOf(path);
  const isUnknownWebAddress = !target && link.startsWith("http") && /^\/[^?]/.test(path);
  if (isUnknownWebAddress) showToast(t("navigation.unknownAddress"));
  follow(target);
}

export async function openLaunchLink(): Promise<void> {
  await useWaitingLink.persist.rehydrate();
  // The notification that started the app may have been followed already, and outranks a stored link.
  follow(useOpenedLink.getState().target);
  openLink((await Linking.getInitialURL()) ?? "");
}

export function watchLinks(): Stop {
  if (Platform.OS === "web") return () => undefined;
  const subscription = Linking.addEventListener("url", ({ url }) => openLink(url));
  return () => subscription.remove();
}

export function forgetLinks(): void {
  useOpenedLink.setState({ target: null });
  useWaitingLink.setState({ target: null });
}
