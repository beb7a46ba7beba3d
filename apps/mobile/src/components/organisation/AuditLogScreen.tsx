import type { AuditRoute } from "@quarterbeat/backend/feature/audit/auditRoute";
import { AUDIT_TOPIC, type AuditEntry } from "@quarterbeat/contract/audit";
import { AUDIT_AREAS, type AuditArea } from "@quarterbeat/domain/organisation/audit";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePagedRead } from "../../api/useRead";
import { useSession } from "../../session/useSession";
import { Avatar } from "../common/Avatar";
import { EmptyState } from "../common/EmptyState";
import { FilterChoices } from "../common/FilterChoices";
import { PagedScreen } from "../common/PagedScreen";
import { Row } from "../common/Row";

const TO_THE_MINUTE: Intl.DateTimeFormatOptions = {
  day: "numeric",
  month: "short",
  year: "numeric",
  hour: "2-digit",
  minute: "2-digit",
};

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const timeZone = useSession().user.timezone;
  const moments = useMemo(() => new Intl.DateTimeFormat("en-GB", { ...TO_THE_MINUTE, timeZone }), [timeZone]);
  const [area, setArea] = useState<AuditArea>();
  const read = usePagedRead({
    key: ["auditLog", area],
    topics: [AUDIT_TOPIC],
    fetch: (api, cursor) => api<AuditRoute>()["audit-log"].$get({ query: { area, cursor } }),
  });

  function render({ actor, text, at }: AuditEntry): ReactNode {
    return (
      <Row
        leading={<Avatar person={actor} />}
        title={text}
        note={`${actor.name} · ${moments.format(Date.parse(at))}`}
      />
    );
  }

  return (
    <PagedScreen
      narrow
      rows
      title={t("settings.AuditLog.title")}
      read={read}
      keyOf={(entry) => entry.id}
      render={render}
      empty={<EmptyState icon={ScrollText} title={t("audit.empty")} body={t("audit.emptyBody")} />}
    >
      <FilterChoices
        label={t("audit.filter")}
        options={[undefined, ...AUDIT_AREAS].map((value) => ({
          value,
          label: t(`audit.areas.${value ?? "all"}`),
        }))}
        value={area}
        onChange={setArea}
      />
    </PagedScreen>
  );
}
