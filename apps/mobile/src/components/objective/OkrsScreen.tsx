import { quarterSchema } from "@quarterbeat/contract/fields";
import { shareGoneBy } from "@quarterbeat/domain/goal/pace";
import { quarterDates } from "@quarterbeat/domain/time/quarter";
import { formatPercent } from "@quarterbeat/i18n/format";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useParams } from "../../navigation/go";
import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { Screen } from "../common/Screen";
import { NewButton } from "../goal/GoalActions";
import { GoalFilters, useGoalFilter } from "../goal/GoalFilters";
import { FilteredObjectives, ObjectiveTree } from "./ObjectiveLists";
import { NewObjectiveSheet } from "./ObjectiveSheets";
import { formatQuarterDays, QuarterPicker, useCurrentQuarter } from "./QuarterPicker";

export function OkrsScreen(): ReactNode {
  const { t } = useTranslation();
  const { can, quarterStartMonth } = useMember();
  const { today } = useToday();
  const [params, setParams] = useParams<"Okrs">();
  const [isCreating, setIsCreating] = useState(false);
  const { name, query } = useGoalFilter();
  const current = useCurrentQuarter();
  const quarter = quarterSchema.safeParse(params.quarter).data ?? current;
  const percent = formatPercent(shareGoneBy(today, quarterDates(quarter, quarterStartMonth)));
  const list = { quarter, onCreate: () => setIsCreating(true) };

  return (
    <Screen
      title={t("navigation.Okrs")}
      subtitle={t("objective.gone", { dates: formatQuarterDays(quarter, quarterStartMonth), percent })}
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
