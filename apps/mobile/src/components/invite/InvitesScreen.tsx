import type { InviteRoute } from "@quarterbeat/backend/feature/invite/inviteRoute";
import type { Invite } from "@quarterbeat/contract/invite";
import { PEOPLE_TOPIC } from "@quarterbeat/contract/member";
import Link from "lucide-react-native/icons/link";
import Mail from "lucide-react-native/icons/mail";
import SearchX from "lucide-react-native/icons/search-x";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePagedRead } from "../../api/useRead";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { PagedScreen } from "../common/PagedScreen";
import { SearchField } from "../common/TextField";
import { useTeams } from "../team/useTeams";
import { InviteRow } from "./InviteRow";
import { InviteSheet } from "./InviteSheet";
import { MailInvitesSheet } from "./MailInvitesSheet";
import { NewLinkSheet } from "./NewLinkSheet";
import { UnsentNotice } from "./UnsentNotice";

export function InvitesScreen(): ReactNode {
  const { t } = useTranslation();
  const tree = useTeams().data;
  const [q, setQ] = useState("");
  const [open, setOpen] = useState<Invite | "mail" | "link">();
  const close = (): void => setOpen(undefined);
  const read = usePagedRead({
    key: ["invites", q],
    topics: [PEOPLE_TOPIC],
    keepPrevious: true,
    fetch: (api, cursor) => api<InviteRoute>().invites.$get({ query: { q, cursor } }),
  });

  const actions = (
    <>
      <Button variant="secondary" icon={Link} label={t("invite.byLink")} onPress={() => setOpen("link")} />
      <Button icon={Mail} label={t("invite.byMail")} onPress={() => setOpen("mail")} />
    </>
  );
  const empty = q ? (
    <EmptyState icon={SearchX} title={t("member.nobody")} body={t("invite.noMatches")} />
  ) : (
    <EmptyState icon={UserPlus} title={t("invite.empty")} body={t("invite.emptyBody")} />
  );
  return (
    <PagedScreen
      narrow
      rows
      title={t("settings.Invites.title")}
      actions={actions}
      read={read}
      keyOf={(invite) => invite.id}
      render={(invite) => <InviteRow invite={invite} tree={tree} onPress={() => setOpen(invite)} />}
      empty={empty}
    >
      <UnsentNotice />
      <SearchField label={t("member.search")} value={q} onChangeText={setQ} />
      {open === "mail" && <MailInvitesSheet onClose={close} />}
      {open === "link" && <NewLinkSheet onCreated={setOpen} onClose={close} />}
      {typeof open === "object" && <InviteSheet invite={open} tree={tree} onClose={close} />}
    </PagedScreen>
  );
}
