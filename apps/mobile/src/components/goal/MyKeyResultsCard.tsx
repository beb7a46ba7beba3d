import { quarterOf } from "@quarterbeat/domain/time/quarter";
import { isWeekLocked, type WeekStart } from "@quarterbeat/domain/time/week";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { ListCard } from "../common/ListCard";
import { KeyResultRows } from "./KeyResultRows";
import { useKeyResults } from "./useKeyResults";
import { WeekCheckInsCard } from "./WeekCheckInsCard";

function OpenKeyResults({ week }: { week: WeekStart }): ReactNode {
  const { t } = useTranslation();
  const { user, quarterStartMonth } = useMember();
  const read = useKeyResults({ quarter: quarterOf(week, quarterStartMonth), ownerId: user.id });
  return (
    <ListCard title={t("keyResult.mine")} read={read}>
      {(keyResults) => <KeyResultRows keyResults={keyResults} readAt={read.readAt} />}
    </ListCard>
  );
}

/** The person's key results to check in or, in a locked week, what they checked in then. */
export function MyKeyResultsCard({ week }: { week: WeekStart }): ReactNode {
  const { user } = useMember();
  const { currentWeek } = useToday();
  return isWeekLocked(week, currentWeek) ? (
    <WeekCheckInsCard userId={user.id} week={week} />
  ) : (
    <OpenKeyResults week={week} />
  );
}
