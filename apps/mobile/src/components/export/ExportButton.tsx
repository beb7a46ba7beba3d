import type { DashboardFilter } from "@quarterbeat/contract/dashboard";
import type { ItemExportFilter, KpiExportFilter, OkrExportFilter } from "@quarterbeat/contract/export";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../session/clock";
import { DownloadButton } from "./DownloadButton";

export type ExportRequest =
  | { kind: "items"; filter?: ItemExportFilter }
  | { kind: "okrs"; filter?: OkrExportFilter }
  | { kind: "kpis"; filter?: KpiExportFilter }
  | { kind: "dashboard"; filter?: DashboardFilter }
  | { kind: "people" | "company"; filter?: undefined };

type Props = ExportRequest & { variant?: "plain" | "secondary"; label?: string; className?: string };

export function ExportButton({ kind, filter, variant = "plain", label, className }: Props): ReactNode {
  const { t } = useTranslation();
  const { today } = useToday();
  return (
    <DownloadButton
      variant={variant}
      label={label ?? t("export.action")}
      aria-label={label ?? t(`export.kinds.${kind}.action`)}
      className={className}
      path={`/exports/${kind}`}
      params={filter}
      baseName={`quarterbeat-${kind}-${today}`}
      format={kind === "company" ? "zip" : "csv"}
    />
  );
}
