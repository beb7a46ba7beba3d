import type { KeyResultRoute } from "@quarterbeat/backend/feature/keyResult/keyResultRoute";
import { teamGoalsTopic } from "@quarterbeat/contract/goal";
import type { WeekKeyResult } from "@quarterbeat/contract/keyResult";
import type { TeamId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { formatValue } from "@quarterbeat/i18n/formatValue";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePagedRead } from "../../api/useRead";
import { useToday } from "../../session/clock";
import { Chip } from "../common/Chip";
import { ListCard } from "../common/ListCard";
import { Text } from "../common/Text";
import { GoalRow } from "./GoalRow";
import { describeProgressChange } from "./progressChange";

function UpdateChip({ value, change }: WeekKeyResult["week"]): ReactNode {
  const { t } = useTranslation();
  if (value === null) return <Chip tone="warn" label={t("keyResult.notUpdated")} />;
  return <Chip icon={Check} {...(describeProgressChange(change) ?? { label: t("checkIn.noChange") })} />;
}

/** Which of the key results of a team and its people were updated in a week. */
export function TeamKeyResultsCard({ teamId, week }: { teamId: TeamId; week: WeekStart }): ReactNode {
  const { t } = useTranslation();
  const { currentWeek } = useToday();
  const read = usePagedRead({
    key: ["teamKeyResults", teamId, week],
    topics: [teamGoalsTopic(teamId)],
    fetch: (api, cursor) =>
      api<KeyResultRoute>().weeks[":weekStart"].teams[":teamId"]["key-results"].$get({
        param: { weekStart: week, teamId },
        query: { cursor },
      }),
  });
  const all = read.data ?? [];
  const updateCounts = { count: all.filter((each) => each.week.value !== null).length, total: all.length };

  function renderRow(keyResult: WeekKeyResult): ReactNode {
    const { id, title, ownerName, objectiveId, unit, week: weekResult } = keyResult;
    return (
      <GoalRow
        key={id}
        title={title}
        note={
          weekResult.value === null
            ? ownerName
            : t("keyResult.checkedIn", { owner: ownerName, value: formatValue(weekResult.value, unit) })
        }
        chips={<UpdateChip {...weekResult} />}
        bar={week === currentWeek ? keyResult : weekResult}
        to={["Objective", { id: objectiveId }]}
      />
    );
  }

  return (
    <ListCard
      title={t("keyResult.list")}
      action={!read.hasMore && <Text variant="note">{t("keyResult.updated", updateCounts)}</Text>}
      read={read}
      collapsedCount={8}
    >
      {(keyResults) => keyResults.map(renderRow)}
    </ListCard>
  );
}
