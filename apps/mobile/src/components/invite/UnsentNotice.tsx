import type { InviteRoute } from "@quarterbeat/backend/feature/invite/inviteRoute";
import type { Sent } from "@quarterbeat/contract/invite";
import { PEOPLE_TOPIC } from "@quarterbeat/contract/member";
import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { bodyOf } from "../../api/client";
import { useAction } from "../../api/useAction";
import { useRead } from "../../api/useRead";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { showToast } from "../common/toast";

/** Offers to mail the invitations that were made without being sent. */
export function UnsentNotice(): ReactNode {
  const { t } = useTranslation();
  const { data } = useRead({
    key: ["unsentInvites"],
    topics: [PEOPLE_TOPIC],
    fetch: (api) => api<InviteRoute>().invites.unsent.$get(),
  });
  const send = useAction([PEOPLE_TOPIC], (api) => bodyOf(api<InviteRoute>().invites.unsent.send.$post()));
  if (!data?.unsent) return null;

  function onSent({ sent, unsent }: Sent): void {
    showToast(unsent > 0 ? t("invite.sentSome", { sent, unsent }) : t("invite.sent", { count: sent }));
  }
  const action = (
    <Button
      variant="secondary"
      label={t("invite.sendAll")}
      busy={send.isRunning}
      onPress={() => send.run(undefined, onSent)}
    />
  );
  return (
    <Notice tone="warn" icon={Send} text={t("invite.waiting", { count: data.unsent })} action={action} />
  );
}
