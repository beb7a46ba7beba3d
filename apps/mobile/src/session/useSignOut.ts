import { t } from "@quarterbeat/i18n";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { confirm } from "../components/common/confirm";
import { hideToast } from "../components/common/toast";
import { revoke } from "./revoke";
import { endSession, personalKey } from "./sessionStore";
import { type OpenSession, useSession } from "./useSession";

/** Ends the session on this device, and deletes the user's stored data and queued writes. */
export async function clearLocalSession({ user, token, outbox }: OpenSession): Promise<void> {
  // A toast can quote the user's data, and its Undo action would queue another write.
  hideToast();
  await outbox.clear();
  await endSession(token);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(personalKey(user.id, ""))));
}

export function useSignOut(): () => Promise<void> {
  const session = useSession();
  return async () => {
    const count = session.outbox.writes().filter((write) => write.sentAt === undefined).length;
    const warning = {
      title: t("auth.unsentTitle"),
      body: t("auth.unsentBody", { count }),
      action: t("auth.signOut"),
    };
    if (count > 0 && !(await confirm(warning))) return;
    await revoke(session);
    await clearLocalSession(session);
  };
}
