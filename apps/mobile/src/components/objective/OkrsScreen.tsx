import { quarterSchema } from "@quarterbeat/contract/fields";
import { shareGoneBy } from "@quarterbeat/domain/goal/pace";
import type { CalendarDate } from "@quarterbeat/domain/time/calendar";
import { type Quarter, quarterDates } from "@quarterbeat/domain/time/quarter";
import { t } from "@quarterbeat/i18n";
import { formatPercent } from "@quarterbeat/i18n/format";
import { type ReactNode, useState } from "react";

import { useParams } from "../../navigation/go";
import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { NewButton } from "../common/OnlineButton";
import { Screen } from "../common/Screen";
import { GoalFilters, useGoalFilter } from "../goal/GoalFilters";
import { FilteredObjectives } from "./FilteredObjectives";
import { NewObjectiveSheet } from "./ObjectiveSheets";
import { ObjectiveTree } from "./ObjectiveTree";
import { QuarterEndNotice } from "./QuarterEndNotice";
import { QuarterPicker } from "./QuarterPicker";
import { formatQuarterDays, useCurrentQuarter } from "./quarters";

/** The quarter's dates, and how much of it has elapsed by `today`. */
function formatPeriod(quarter: Quarter, startMonth: number, today: CalendarDate): string {
  const range = quarterDates(quarter, startMonth);
  const dates = formatQuarterDays(quarter, startMonth);
  if (today < range.first) return t("objective.period.upcoming", { dates });
  if (today > range.last) return t("objective.period.ended", { dates });
  return t("objective.period.running", { dates, percent: formatPercent(shareGoneBy(today, range)) });
}

export function OkrsScreen(): ReactNode {
  const { can, quarterStartMonth } = useMember();
  const { today } = useToday();
  const [params, setParams] = useParams<"Okrs">();
  const [isCreating, setIsCreating] = useState(false);
  const { name, query } = useGoalFilter();
  const current = useCurrentQuarter();
  const quarter = quarterSchema.safeParse(params.quarter).data ?? current;
  const list = { quarter, onCreate: () => setIsCreating(true) };

  return (
    <Screen
      title={t("navigation.Okrs")}
      subtitle={formatPeriod(quarter, quarterStartMonth, today)}
      actions={
        <>
          <QuarterPicker
            value={quarter}
            onChange={(chosen) => setParams({ quarter: chosen === current ? undefined : chosen })}
          />
          {can.write && <NewButton label={t("objective.new")} onPress={list.onCreate} />}
        </>
      }
    >
      {can.write && <QuarterEndNotice quarter={quarter} />}
      <GoalFilters />
      {name === "all" ? (
        <ObjectiveTree {...list} />
      ) : (
        <FilteredObjectives {...list} name={name} query={query} />
      )}
      {isCreating && <NewObjectiveSheet quarter={quarter} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
