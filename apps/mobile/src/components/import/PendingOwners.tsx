import type { OkrImport } from "@quarterbeat/contract/import";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../common/Notice";
import { Row } from "../common/Row";
import { PreviewListCard } from "./PreviewListCard";

export function PendingOwners({ owners }: { owners: OkrImport["pendingOwners"] }): ReactNode {
  const { t } = useTranslation();
  if (owners.length === 0) return null;
  return (
    <>
      <Notice text={t("import.pendingOwners", { count: owners.length })} />
      <PreviewListCard
        title={t("import.uninvitedOwners")}
        initialCount={5}
        entries={owners.filter((owner) => !owner.isInvited)}
        renderEntry={({ email }) => <Row key={email} title={email} note={t("import.uninvitedNote")} />}
      />
    </>
  );
}
