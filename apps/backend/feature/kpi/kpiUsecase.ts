import { personGoalsTopic } from "@quarterbeat/contract/goal";
import {
  type CreateKpi,
  type EditKpi,
  KPIS_TOPIC,
  type Kpi,
  type SetKpiValue,
} from "@quarterbeat/contract/kpi";
import { notAfter } from "@quarterbeat/domain/goal/history";
import type { KpiId } from "@quarterbeat/domain/ids";
import { type WeekStart, weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { isPrivateEdit } from "../../access/audience";
import type { Dependencies } from "../../dependencies";
import { invalidField } from "../../error";
import { type Creation, createOnce } from "../../lib/createOnce";
import { makeGoalChoices, toScope } from "../goal/goalChoices";
import { assertCanUpdate, couldHaveCreated, manageable, visibleGoal } from "../goal/goalGuards";
import { makeKpiReader } from "./kpiReader";
import { makeKpiRepository, type StoredKpi } from "./kpiRepository";

export function makeKpiUsecase(dependencies: Dependencies) {
  const { db, transaction, clock, announce } = dependencies;
  const kpis = makeKpiRepository(db);
  const reader = makeKpiReader(dependencies);
  const choose = makeGoalChoices(dependencies);

  function announceChange({ companyId, leadId, userId, goal }: StoredKpi): Promise<void> {
    return announce(
      companyId,
      [KPIS_TOPIC, personGoalsTopic(leadId), personGoalsTopic(userId ?? leadId)],
      goal,
    );
  }

  async function write(
    actor: Actor,
    { ownerLevel, ownerId, ...input }: CreateKpi,
  ): Promise<StoredKpi | undefined> {
    const goal = await choose.owner(actor, ownerLevel, ownerId);
    const leadId = await choose.lead(actor, goal, "leadId", input.leadId);
    const kpi = { unit: "", ...input, ...toScope(actor, goal), goal, leadId, createdAt: clock.now() };
    if (!(await kpis.add(kpi))) return undefined;
    await announceChange(kpi);
    return kpi;
  }

  function changeValues(actor: Actor, id: KpiId, change: () => Promise<void>): Promise<Kpi> {
    return transaction(async () => {
      const kpi = visibleGoal(actor, await kpis.lock(id));
      assertCanUpdate(actor, kpi.goal, kpi.leadId);
      await change();
      await announceChange(kpi);
      return reader.get(actor, id);
    });
  }

  return {
    create(actor: Actor, input: CreateKpi): Promise<Creation<Kpi>> {
      assertCan(actor, "write");
      return transaction(async () => {
        const { isNew } = await createOnce({
          find: () => kpis.lock(input.id),
          isOwn: (kpi) => couldHaveCreated(actor, kpi),
          create: () => write(actor, input),
        });
        return { record: await reader.get(actor, input.id), isNew };
      });
    },

    edit(actor: Actor, id: KpiId, edits: EditKpi): Promise<Kpi> {
      return transaction(async () => {
        const before = manageable(actor, await kpis.lock(id));
        const after = { ...before, ...edits };
        if (after.name !== before.name) after.writtenInPrivate = isPrivateEdit(actor, before.goal);
        if (after.leadId !== before.leadId) {
          await choose.lead(actor, before.goal, "leadId", after.leadId);
          await announceChange(before);
        }
        await kpis.save(after);
        await announceChange(after);
        return reader.get(actor, id);
      });
    },

    remove(actor: Actor, id: KpiId): Promise<void> {
      return transaction(async () => {
        const kpi = manageable(actor, await kpis.lock(id));
        await kpis.remove(id);
        await announceChange(kpi);
      });
    },

    /** Any week up to this one: a measured number can be corrected long after its report has locked. */
    setValue(actor: Actor, kpiId: KpiId, weekStart: WeekStart, { value, at }: SetKpiValue): Promise<Kpi> {
      const { companyId, userId: authorId, timezone } = actor;
      return changeValues(actor, kpiId, () => {
        const now = clock.now();
        if (weekStart > weekAt(now, timezone)) throw invalidField("weekStart", t("kpi.errors.futureWeek"));
        return kpis.setValue({ companyId, kpiId, weekStart, value, authorId, at: notAfter(now, at) });
      });
    },

    removeValue(actor: Actor, id: KpiId, week: WeekStart): Promise<Kpi> {
      return changeValues(actor, id, () => kpis.removeValue(id, week));
    },
  };
}

export type KpiUsecase = ReturnType<typeof makeKpiUsecase>;
