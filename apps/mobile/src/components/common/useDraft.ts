import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useServices } from "../../services/services";
import { personalKey } from "../../session/sessionStore";
import { useMember, useSession } from "../../session/useSession";

/** Like `useState`, for unsent text that persists across unmounts and restarts. */
export function useDraft(name: string): [string, (text: string) => void] {
  const { crashes } = useServices();
  const { drafts } = useSession();
  const { user, companyId } = useMember();
  const key = personalKey(user.id, `draft:${companyId}:${name}`);
  const draft = useStore(drafts, (textsByKey) => textsByKey[key] ?? "");

  useEffect(() => {
    // Runs on each mount, because another browser tab may have changed the stored text.
    async function restoreDraft(): Promise<void> {
      const initialText = drafts.getState()[key];
      const storedText = (await AsyncStorage.getItem(key)) ?? "";
      const isEdited = drafts.getState()[key] !== initialText;
      if (!isEdited) drafts.setState({ [key]: storedText });
    }
    restoreDraft().catch((error: unknown) => crashes.record(error, "storage"));
  }, [key, drafts, crashes]);

  function setDraft(text: string): void {
    drafts.setState({ [key]: text });
    const storageWrite = text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key);
    storageWrite.catch((error: unknown) => crashes.record(error, "storage"));
  }

  return [draft, setDraft];
}
