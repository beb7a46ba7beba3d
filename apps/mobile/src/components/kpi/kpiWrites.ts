import { weekStartSchema } from "@quarterbeat/contract/fields";
import { personGoalsTopic } from "@quarterbeat/contract/goal";
import { KPIS_TOPIC, type Kpi, type WeekValue } from "@quarterbeat/contract/kpi";
import { isUnderperforming } from "@quarterbeat/domain/goal/kpi";
import { type KpiId, kpiIdSchema } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { formatValue } from "@quarterbeat/i18n/formatValue";
import { z } from "zod";

import { type PendingWrite, usePendingWrites, useQueueWrite, type WriteKind } from "../../outbox/useWrites";
import { confirmByTouch } from "../../services/haptics";
import { now } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { showToast } from "../common/toast";

/** A value of null removes that week's. */
const entrySchema = z.object({
  kpiId: kpiIdSchema,
  weekStart: weekStartSchema,
  value: z.number().nullable(),
});
type Entry = z.infer<typeof entrySchema>;

const kpiValueWrite: WriteKind<Entry> = { name: "kpiValue", input: entrySchema };

export type ShownKpi = Kpi & { isUnsent: boolean };

export function usePendingValues(id: KpiId, readAt: number): PendingWrite<Entry>[] {
  return usePendingWrites(kpiValueWrite, readAt).filter(({ input }) => input.kpiId === id);
}

/** The values as they will be once the writes have arrived, oldest first. */
export function withValueWrites(values: readonly WeekValue[], writes: PendingWrite<Entry>[]): WeekValue[] {
  const byWeek = new Map(
    [...values, ...writes.map(({ input }) => input)].map((each) => [each.weekStart, each.value]),
  );
  return [...byWeek]
    .flatMap(([weekStart, value]) => (value === null ? [] : [{ weekStart, value }]))
    .sort((a, b) => a.weekStart.localeCompare(b.weekStart));
}

/** A KPI from a read that began at `readAt`, with the values that are still in the outbox. */
export function useShownKpi(kpi: Kpi, readAt: number): ShownKpi {
  const writes = usePendingValues(kpi.id, readAt);
  const trend = withValueWrites(kpi.trend, writes);
  const latestValue = trend.at(-1)?.value ?? null;
  const isUnsent = writes.some((write) => write.isUnsent);
  return { ...kpi, trend, latestValue, underperforming: isUnderperforming(kpi, latestValue), isUnsent };
}

/** A null `value` removes the week's entry. Undo restores `previousValue`. */
type ValueChange = { weekStart: WeekStart; value: number | null; previousValue: number | null };

export function useSetKpiValue({ id, name, unit }: Kpi): (change: ValueChange) => void {
  const { user } = useMember();
  const queueWrite = useQueueWrite();

  function queueValue(weekStart: WeekStart, value: number | null): void {
    const path = `/kpis/${id}/values/${weekStart}`;
    queueWrite(kpiValueWrite, {
      label: t("kpi.write", { name }),
      typedText: value === null ? undefined : formatValue(value, unit),
      input: { kpiId: id, weekStart, value },
      request:
        value === null ? { method: "DELETE", path } : { method: "PUT", path, body: { value, at: now() } },
      topics: [KPIS_TOPIC, personGoalsTopic(user.id)],
    });
  }

  return ({ weekStart, value, previousValue }) => {
    queueValue(weekStart, value);
    confirmByTouch();
    const message =
      value === null ? t("kpi.valueRemoved") : t("kpi.valueSaved", { value: formatValue(value, unit) });
    showToast(message, { label: t("common.undo"), onPress: () => queueValue(weekStart, previousValue) });
  };
}
