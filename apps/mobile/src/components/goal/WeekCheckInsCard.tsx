import type { CheckInRoute } from "@quarterbeat/backend/feature/keyResult/checkInRoute";
import { personGoalsTopic } from "@quarterbeat/contract/goal";
import type { UserId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePagedRead } from "../../api/useRead";
import { IconButton } from "../common/IconButton";
import { ListCard } from "../common/ListCard";
import { CheckInRow } from "./CheckInRow";

/** What a person checked in during a week. */
export function WeekCheckInsCard({ userId, week }: { userId: UserId; week: WeekStart }): ReactNode {
  const { t } = useTranslation();
  const read = usePagedRead({
    key: ["weekCheckIns", userId, week],
    topics: [personGoalsTopic(userId)],
    fetch: (api, cursor) =>
      api<CheckInRoute>().weeks[":weekStart"].people[":userId"]["check-ins"].$get({
        param: { weekStart: week, userId },
        query: { cursor },
      }),
  });
  return (
    <ListCard title={t("checkIn.list")} read={read} collapsedCount={5}>
      {(checkIns) =>
        checkIns.map((checkIn) => {
          const { title, objectiveId } = checkIn.keyResult;
          const link = (
            <IconButton icon={ChevronRight} size={16} label={title} to={["Objective", { id: objectiveId }]} />
          );
          return <CheckInRow key={checkIn.id} checkIn={checkIn} trailing={link} />;
        })
      }
    </ListCard>
  );
}
