import type { Thread } from "@quarterbeat/contract/oneOnOne";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../common/Notice";
import { Composer } from "../feedback/Composer";
import { useSendMessage } from "./messageWrites";

export function MessageComposer({ thread }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const send = useSendMessage(thread);
  return thread.can.write ? (
    <Composer label={t("oneOnOne.write")} draftName={`message:${thread.id}`} onSend={send} />
  ) : (
    <Notice tone="neutral" icon={Lock} text={t("oneOnOne.closed")} className="w-full" />
  );
}
