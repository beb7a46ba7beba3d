import type { UserId } from "@quarterbeat/domain/ids";
import type { Quarter } from "@quarterbeat/domain/time/quarter";
import { formatQuarter } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "../common/ListCard";
import { ObjectiveRow } from "../objective/ObjectiveRow";
import { useObjectives } from "../objective/useObjectives";

/** A person's own objectives in a quarter, and those in which they own a key result. */
export function PersonGoalsCard({ userId, quarter }: { userId: UserId; quarter: Quarter }): ReactNode {
  const { t } = useTranslation();
  const read = useObjectives({ quarter, userId });
  return (
    <ListCard
      title={t("objective.ofPerson", { quarter: formatQuarter(quarter) })}
      read={read}
      collapsedCount={6}
    >
      {(objectives) =>
        objectives.map((objective) => <ObjectiveRow key={objective.id} objective={objective} />)
      }
    </ListCard>
  );
}
