import type { InviteRoute } from "@quarterbeat/backend/feature/invite/inviteRoute";
import type { Invite } from "@quarterbeat/contract/invite";
import { PEOPLE_TOPIC } from "@quarterbeat/contract/member";
import type { TeamTree } from "@quarterbeat/domain/organisation/teamTree";
import Copy from "lucide-react-native/icons/copy";
import ShareIcon from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Share } from "react-native";

import { useAction } from "../../api/useAction";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { confirm } from "../common/confirm";
import { copyText } from "../common/copyText";
import { Row } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { InviteRow } from "./InviteRow";

const WAYS_IN = ["link", "code"] as const;

type Props = { invite: Invite; tree: TeamTree | undefined; onClose(): void };

export function InviteSheet({ invite, tree, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, email, state } = invite;
  const resend = useAction([PEOPLE_TOPIC], (api) =>
    api<InviteRoute>().invites[":id"].resend.$post({ param: { id } }),
  );
  const revoke = useAction([PEOPLE_TOPIC], (api) =>
    api<InviteRoute>().invites[":id"].$delete({ param: { id } }),
  );
  const works = state !== "expired" && state !== "teamArchived";
  const sendLabel = t(state === "unsent" ? "invite.send" : "invite.resend");

  function onResent(): void {
    onClose();
    showToast(email ? t("invite.sent", { count: 1 }) : t("invite.renewed"));
  }

  async function askToRevoke(): Promise<void> {
    onClose();
    const question = {
      title: t("invite.revokeQuestion"),
      body: t("invite.revokeBody"),
      action: t("invite.revoke"),
    };
    if (await confirm(question)) revoke.run(undefined, () => showToast(t("invite.revoked")));
  }

  const footer = (
    <>
      <Button variant="danger" label={t("invite.revoke")} onPress={askToRevoke} />
      {state !== "teamArchived" && (
        <Button
          variant={state === "open" ? "secondary" : "primary"}
          label={email ? sendLabel : t("invite.renew")}
          busy={resend.isRunning}
          onPress={() => resend.run(undefined, onResent)}
        />
      )}
    </>
  );
  return (
    <Sheet title={t("invite.title")} onClose={onClose} footer={footer}>
      <Card rows>
        <InviteRow invite={invite} tree={tree} />
        {works &&
          WAYS_IN.map((way) => (
            <Row
              key={way}
              title={invite[way]}
              note={t(`invite.${way}.note`)}
              trailing={
                <Button
                  variant="soft"
                  icon={Copy}
                  label={t("common.copy")}
                  aria-label={t(`invite.${way}.copy`)}
                  onPress={() => copyText(invite[way])}
                />
              }
            />
          ))}
      </Card>
      {works && Platform.OS !== "web" && (
        <Button
          icon={ShareIcon}
          label={t("invite.share")}
          onPress={() => Share.share({ message: invite.link })}
        />
      )}
      {email ? <Text variant="note">{t("invite.onlyFor", { email })}</Text> : null}
    </Sheet>
  );
}
