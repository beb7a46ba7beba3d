import { addQuarters, type Quarter, quarterDates, weeksOfQuarter } from "@quarterbeat/domain/time/quarter";
import { formatQuarter } from "@quarterbeat/i18n/format";
import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { useManageableObjectives } from "./useObjectives";

/** For how many of its first weeks a quarter shows the notice about the previous one. */
const REMINDER_WEEK_COUNT = 2;

function OpenObjectivesNotice({ quarter, action }: { quarter: Quarter; action?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const openObjectives = useManageableObjectives({ quarter, only: "open" }).data;
  if (!openObjectives?.length) return null;
  return (
    <Notice
      icon={Flag}
      text={t("objective.ended.list", { quarter: formatQuarter(quarter) })}
      action={action}
    />
  );
}

/** Prompts the user to close their objectives of `quarter` once it has ended, or of the one just before it. */
export function QuarterEndNotice({ quarter }: { quarter: Quarter }): ReactNode {
  const { t } = useTranslation();
  const { quarterStartMonth } = useMember();
  const { today, currentWeek } = useToday();
  if (today > quarterDates(quarter, quarterStartMonth).last)
    return <OpenObjectivesNotice quarter={quarter} />;

  const reminderWeeks = weeksOfQuarter(quarter, quarterStartMonth).slice(0, REMINDER_WEEK_COUNT);
  if (!reminderWeeks.includes(currentWeek)) return null;
  const previousQuarter = addQuarters(quarter, -1);
  const link = (
    <Button
      variant="plain"
      label={t("objective.ended.review")}
      to={["Okrs", { quarter: previousQuarter }]}
      className="-my-2 -mr-3"
    />
  );
  return <OpenObjectivesNotice quarter={previousQuarter} action={link} />;
}
