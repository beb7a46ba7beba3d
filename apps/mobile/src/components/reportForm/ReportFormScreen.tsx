import type { ReportFormRoute } from "@quarterbeat/backend/feature/reportForm/reportFormRoute";
import type { ReportForm } from "@quarterbeat/contract/reportForm";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import type { TeamId } from "@quarterbeat/domain/ids";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRead } from "../../api/useRead";
import { useParams } from "../../navigation/go";
import { Card } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { Select } from "../common/Select";
import { teamOptions } from "../team/teamOptions";
import { useTeams } from "../team/useTeams";
import { EntriesCard } from "./EntriesCard";
import { FORM_PARTS } from "./formParts";

function ScopeCard({
  form,
  onChange,
}: {
  form: ReportForm;
  onChange(teamId: TeamId | null): void;
}): ReactNode {
  const { t } = useTranslation();
  const editable = new Set(form.editable);
  const scopes = [{ value: null, label: t("team.wholeCompany") }, ...teamOptions(useTeams().data)];
  return (
    <Card>
      <Select
        label={t("reportForm.for")}
        hint={t(form.teamId ? "reportForm.forTeam" : "reportForm.forCompany")}
        options={scopes.filter(({ value }) => editable.has(value))}
        value={form.teamId}
        onChange={onChange}
      />
    </Card>
  );
}

export function ReportFormScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ teamId }, setParams] = useParams<"ReportForm">();
  const read = useRead({
    key: ["reportForm", teamId],
    topics: [ORGANISATION_TOPIC],
    fetch: (api) => api<ReportFormRoute>()["report-form"].$get({ query: { teamId } }),
  });
  return (
    <Screen narrow title={t("settings.ReportForm.title")}>
      <Loaded read={read}>
        {(form) => (
          <Fragment key={form.teamId}>
            <ScopeCard form={form} onChange={(chosen) => setParams({ teamId: chosen ?? undefined })} />
            {FORM_PARTS.map((part) => (
              <EntriesCard key={part.name} part={part} form={form} />
            ))}
          </Fragment>
        )}
      </Loaded>
    </Screen>
  );
}
