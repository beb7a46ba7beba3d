import type { ReceivedInvite } from "@quarterbeat/contract/invite";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../common/Card";
import { FormSubmit } from "../common/Form";
import { Text } from "../common/Text";
import { useAcceptInviteForm } from "./useAcceptInviteForm";

export function ReceivedInviteCard({ invite }: { invite: ReceivedInvite }): ReactNode {
  const { t } = useTranslation();
  const form = useAcceptInviteForm(invite.code);
  return (
    <Card title={invite.companyName}>
      <Text tone="neutral">
        {invite.isAccepted
          ? t("join.alreadyJoined")
          : t(`join.invitedAs.${invite.role}`, { name: invite.inviterName })}
      </Text>
      <FormSubmit form={form} label={t(invite.isAccepted ? "join.open" : "join.join")} />
    </Card>
  );
}
