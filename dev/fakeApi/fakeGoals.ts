import { orNotFound, Refusal } from "@quarterbeat/backend/error";
import type { Person } from "@quarterbeat/contract/fields";
import {
  type AddKeyResult,
  addCheckInSchema,
  type CheckIn,
  type KeyResult,
} from "@quarterbeat/contract/keyResult";
import { type CreateKpi, type Kpi, kpiWeekParamSchema, setKpiValueSchema } from "@quarterbeat/contract/kpi";
import type { Page } from "@quarterbeat/contract/page";
import { notAfter } from "@quarterbeat/domain/goal/history";
import { isUnderperforming } from "@quarterbeat/domain/goal/kpi";
import { isStale, paceOf, quarterTime } from "@quarterbeat/domain/goal/pace";
import { keyResultProgress } from "@quarterbeat/domain/goal/progress";
import { newId, objectiveIdSchema } from "@quarterbeat/domain/ids";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { quarterOf } from "@quarterbeat/domain/time/quarter";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { Hono } from "hono";

import { COMPANY } from "./company";
import { type Caller, type FakeEnv, valid } from "./request";

type NewKpi = Pick<CreateKpi, "id" | "name" | "target" | "threshold" | "direction">;
type StoredKeyResult = { owner: Person; fields: AddKeyResult; newestFirst: CheckIn[] };
type StoredKpi = { owner: Person; fields: NewKpi; values: Map<WeekStart, { value: number; at: Instant }> };

const OBJECTIVE = { objectiveId: newId(objectiveIdSchema), objectiveTitle: "Grow" };

const onePage = <Row>(data: Row[]): Page<Row> => ({ data, nextCursor: null });

function toKeyResult({ owner, fields, newestFirst: [latest] }: StoredKeyResult, caller: Caller): KeyResult {
  const month = COMPANY.quarterStartMonth;
  const time = quarterTime(quarterOf(caller.currentWeek, month), month, caller.now, caller.user.timezone);
  const keyResult = { ...fields, direction: fields.direction ?? "up", unit: fields.unit ?? "" };
  const { value = fields.startValue, call = null, at = null } = latest ?? {};
  const progress = keyResultProgress(keyResult, value);
  const isOwn = owner.id === caller.user.id;
  return {
    ...keyResult,
    ...OBJECTIVE,
    ownerId: owner.id,
    ownerName: owner.name,
    currentValue: value,
    progress,
    shareGone: time.shareGone,
    pace: paceOf(progress, time.shareGone, [call]),
    call,
    stale: isStale(at, time),
    lastCheckInAt: at,
    can: { edit: isOwn, checkIn: isOwn },
  };
}

function toKpi({ owner, fields, values }: StoredKpi, caller: Caller): Kpi {
  const trend = [...values]
    .map(([weekStart, { value }]) => ({ weekStart, value }))
    .sort((a, b) => a.weekStart.localeCompare(b.weekStart));
  const latestValue = trend.at(-1)?.value ?? null;
  const isOwn = owner.id === caller.user.id;
  return {
    ...fields,
    ownerLevel: "person",
    ownerId: owner.id,
    ownerName: owner.name,
    lead: owner,
    unit: "",
    latestValue,
    underperforming: isUnderperforming(fields, latestValue),
    trend,
    can: { edit: isOwn, update: isOwn },
  };
}

function findOwn<Goal extends StoredKeyResult | StoredKpi>(
  goals: Goal[],
  id: string,
  { user }: Caller,
): Goal {
  const goal = orNotFound(goals.find(({ fields }) => fields.id === id));
  if (goal.owner.id !== user.id) throw new Refusal("forbidden");
  return goal;
}

/** Personal key results and KPIs. They are set up directly, as only their values can be written offline. */
export function makeFakeGoals() {
  const keyResults: StoredKeyResult[] = [];
  const kpis: StoredKpi[] = [];

  const routes = new Hono<FakeEnv>()
    .get("/key-results", (c) => {
      const wanted = keyResults.filter(({ owner }) => owner.id === (c.req.query("ownerId") ?? owner.id));
      return c.json(onePage(wanted.map((each) => toKeyResult(each, c.var.caller))));
    })
    .post("/key-results/:id/check-ins", async (c) => {
      const { caller } = c.var;
      const { at, note = null, call = null, ...input } = valid(addCheckInSchema, await c.req.json());
      const stored = findOwn(keyResults, c.req.param("id"), caller);
      const earlier = stored.newestFirst.find(({ id }) => id === input.id);
      if (earlier) return c.json(earlier);

      const { id, title, unit, objectiveId, startValue } = toKeyResult(stored, caller);
      const heldAt = notAfter(caller.now, at);
      const checkIn: CheckIn = {
        ...input,
        note,
        call,
        at: heldAt,
        author: stored.owner,
        keyResultId: id,
        keyResult: { title, unit, objectiveId },
        previousValue: stored.newestFirst.find((each) => each.at <= heldAt)?.value ?? startValue,
        can: { edit: true },
      };
      stored.newestFirst = [checkIn, ...stored.newestFirst].sort((a, b) => b.at.localeCompare(a.at));
      return c.json(checkIn, 201);
    })
    .get("/kpis", (c) => {
      const wanted = kpis.filter(({ owner }) => owner.id === (c.req.query("userId") ?? owner.id));
      return c.json(onePage(wanted.map((each) => toKpi(each, c.var.caller))));
    })
    .put("/kpis/:id/values/:weekStart", async (c) => {
      const { caller } = c.var;
      const { id, weekStart } = valid(kpiWeekParamSchema, c.req.param());
      const input = valid(setKpiValueSchema, await c.req.json());
      const kpi = findOwn(kpis, id, caller);
      const at = notAfter(caller.now, input.at);
      if (at >= (kpi.values.get(weekStart)?.at ?? at)) kpi.values.set(weekStart, { value: input.value, at });
      return c.json(toKpi(kpi, caller));
    });

  return {
    routes,
    addKeyResult({ id, name }: Person, fields: AddKeyResult): void {
      keyResults.push({ owner: { id, name }, fields, newestFirst: [] });
    },
    addKpi({ id, name }: Person, fields: NewKpi): void {
      kpis.push({ owner: { id, name }, fields, values: new Map() });
    },
  };
}
