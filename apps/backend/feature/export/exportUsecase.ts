import type { DashboardFilter } from "@quarterbeat/contract/dashboard";
import type { ItemExportFilter, KpiExportFilter, OkrExportFilter } from "@quarterbeat/contract/export";
import type { TeamId } from "@quarterbeat/domain/ids";
import { type WeekStart, weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { getVisibleTeam } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import type { Download } from "../../lib/download";
import { makePeopleUsecase } from "../dashboard/peopleUsecase";
import { encodeZip, listTableEntries } from "./companyExport";
import { encodeDashboardPeople } from "./dashboardExport";
import { encodeItems } from "./itemExport";
import { encodeKpis } from "./kpiExport";
import { encodeOkrs } from "./okrExport";
import { encodePeople } from "./peopleExport";

function assertTeamVisible(actor: Actor, teamId: TeamId | undefined): void {
  if (teamId) getVisibleTeam(actor, teamId);
}

/** Each method checks access before it returns, because a refusal cannot follow the response's first byte. */
export function makeExportUsecase(dependencies: Dependencies) {
  const { db, clock, record, logger, rateLimit } = dependencies;
  const dashboardPeople = makePeopleUsecase(dependencies);
  const exportRate = rateLimit({ name: "exports", times: 120, perMinutes: 10 });
  const getCurrentWeek = (actor: Actor): WeekStart => weekAt(clock.now(), actor.timezone);

  /** The error handler never sees a failure that happens while the body is streamed. */
  async function* logFailure(chunks: AsyncGenerator<Buffer>): AsyncGenerator<Buffer> {
    try {
      yield* chunks;
    } catch (error) {
      logger.error({ error }, "export failed");
      throw error;
    }
  }

  async function startDownload(
    actor: Actor,
    baseName: string,
    chunks: AsyncGenerator<Buffer>,
    format: Download["format"] = "csv",
  ): Promise<Download> {
    await exportRate.spend(actor.userId);
    return { baseName, format, chunks: logFailure(chunks) };
  }

  return {
    exportItems(actor: Actor, filter: ItemExportFilter): Promise<Download> {
      assertTeamVisible(actor, filter.teamId);
      return startDownload(actor, "items", encodeItems(db, actor, filter));
    },

    exportOkrs(actor: Actor, filter: OkrExportFilter): Promise<Download> {
      assertTeamVisible(actor, filter.teamId);
      return startDownload(actor, "okrs", encodeOkrs(db, actor, filter, getCurrentWeek(actor)));
    },

    exportKpis(actor: Actor, filter: KpiExportFilter): Promise<Download> {
      assertTeamVisible(actor, filter.teamId);
      return startDownload(actor, "kpis", encodeKpis(db, actor, filter, getCurrentWeek(actor)));
    },

    exportDashboard(
      actor: Actor,
      { teamId, week = getCurrentWeek(actor) }: DashboardFilter,
    ): Promise<Download> {
      assertCan(actor, "readDashboard");
      assertTeamVisible(actor, teamId);
      return startDownload(
        actor,
        "dashboard",
        encodeDashboardPeople(dashboardPeople, actor, { teamId, week }),
      );
    },

    exportPeople(actor: Actor): Promise<Download> {
      assertCan(actor, "administer");
      return startDownload(actor, "people", encodePeople(db, actor));
    },

    async exportCompany(actor: Actor): Promise<Download> {
      assertCan(actor, "administer");
      const archive = encodeZip({
        "people.csv": encodePeople(db, actor),
        "okrs.csv": encodeOkrs(db, actor, {}, getCurrentWeek(actor)),
        ...listTableEntries(db, actor.companyId),
      });
      const download = await startDownload(actor, "company", archive, "zip");
      await record("audited", { actor, area: "privacy", text: t("export.audit.company") });
      return download;
    },
  };
}

export type ExportUsecase = ReturnType<typeof makeExportUsecase>;
