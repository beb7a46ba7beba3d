import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";

import { personalKey } from "../../session/sessionStore";
import { useMember } from "../../session/useSession";

/** Like `useState` for half-typed text, which outlasts the screen and a restart. */
export function useDraft(name: string): [string, (text: string) => void] {
  const { user, companyId } = useMember();
  const key = personalKey(user.id, `draft:${companyId}:${name}`);
  const [draft, setDraft] = useState<{ key: string; text: string }>();

  useEffect(() => {
    AsyncStorage.getItem(key).then(
      (text) => text && setDraft((typed) => (typed?.key === key ? typed : { key, text })),
    );
  }, [key]);

  function change(text: string): void {
    setDraft({ key, text });
    if (text) AsyncStorage.setItem(key, text);
    else AsyncStorage.removeItem(key);
  }
  return [draft?.key === key ? draft.text : "", change];
}
