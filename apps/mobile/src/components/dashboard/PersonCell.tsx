import type {
  DashboardFilter,
  PeopleColumn,
  PeopleOrder,
  PersonMeasures,
} from "@quarterbeat/contract/dashboard";
import type { Destination } from "@quarterbeat/contract/links";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { formatPercent } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useToday } from "../../session/clock";
import { cn } from "../../theme/cn";
import { Avatar } from "../common/Avatar";
import { Chip } from "../common/Chip";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { Stars } from "../pulse/Stars";
import { reportStatus } from "../week/reportStatus";
import type { ItemsBehind } from "./CountedItemsSheet";
import { Distribution } from "./Distribution";

export type PersonProps = { row: PersonMeasures; onOpen(items: ItemsBehind): void };
export type PeopleHeadProps = {
  filter: DashboardFilter;
  order: PeopleOrder;
  onSort(column: PeopleColumn): void;
};

/** What a cell shows and says, and the screen or the items that it opens. */
type Cell = { shown: ReactNode; spoken: string | number; opens: Destination | ItemsBehind["measure"] };

const CELLS: Record<PeopleColumn, (row: PersonMeasures, currentWeek: WeekStart) => Cell> = {
  name: ({ person, team }) => ({
    opens: ["Person", { userId: person.id }],
    spoken: team.name,
    shown: (
      <>
        <Avatar person={person} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {person.name}
          </Text>
          <Text variant="note" numberOfLines={1} className="-mt-0.5 text-xs">
            {team.name}
          </Text>
        </View>
      </>
    ),
  }),
  report: ({ person, report }, currentWeek) => ({
    opens: ["MemberWeek", { userId: person.id, week: report.weekStart }],
    spoken: reportStatus(report, currentWeek).label,
    shown: <Chip {...reportStatus(report, currentWeek)} />,
  }),
  overdue: ({ measures: { overdue } }) => ({
    opens: "overdue",
    spoken: overdue,
    shown: overdue > 0 ? <Chip tone="bad" label={String(overdue)} /> : <Text>{overdue}</Text>,
  }),
  completion: ({ measures: { completionRatio, plans, plansDone } }) => ({
    opens: "plans",
    spoken: t("health.outOf", { part: plansDone, whole: plans }),
    shown: (
      <>
        <ProgressBar
          label={t("dashboard.people.columns.completion")}
          value={completionRatio ?? 0}
          className="flex-1"
        />
        <Text className="min-w-11">{formatPercent(completionRatio)}</Text>
      </>
    ),
  }),
  happiness: ({ person, report, happiness }) => ({
    opens: ["PulseResults", { userId: person.id, week: report.weekStart }],
    spoken: happiness === null ? t("pulse.unanswered") : t("pulse.stars", { count: happiness }),
    shown: happiness === null ? <Text tone="neutral">–</Text> : <Stars value={happiness} />,
  }),
  problems: ({ measures: { problems } }) => ({
    opens: "problems",
    spoken: problems,
    shown: <Text>{problems}</Text>,
  }),
  items: ({ measures }) => ({
    opens: "itemCount",
    spoken: t("dashboard.people.distribution", { count: measures.itemCount, ...measures.sections }),
    shown: <Distribution measures={measures} />,
  }),
};

type Props = PersonProps & { column: PeopleColumn; labelled?: boolean; className?: string };

/** One of a person's figures. It opens the records behind it. */
export function PersonCell({ row, column, onOpen, labelled, className }: Props): ReactNode {
  const { shown, spoken, opens } = CELLS[column](row, useToday().currentWeek);
  const label = t(`dashboard.people.columns.${column}`);
  return (
    <Touchable
      aria-label={t("dashboard.people.cell", {
        name: row.person.name,
        column: column === "name" ? t("team.label") : label,
        value: spoken,
      })}
      {...(typeof opens === "string"
        ? { onPress: () => onOpen({ measure: opens, userId: row.person.id }) }
        : { to: opens })}
      className={cn("min-h-11 justify-center rounded-lg px-2 hover:bg-wash", className)}
    >
      {labelled && (
        <Text variant="label" className="font-body">
          {label}
        </Text>
      )}
      <View className="min-h-6 flex-row items-center gap-2">{shown}</View>
    </Touchable>
  );
}
