import type { WeekToReview } from "@quarterbeat/contract/review";
import { formatWeek } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useParams } from "../../navigation/go";
import { useToday } from "../../session/clock";
import { useLayout } from "../../theme/useLayout";
import { Chip } from "../common/Chip";
import { Loaded } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { useUpvotes } from "../feedback/useUpvotes";
import { useWeekReview } from "../feedback/useWeekReview";
import { PersonLink } from "../person/PersonLink";
import { reportStatus } from "../week/reportStatus";
import { useChosenWeek } from "../week/useChosenWeek";
import { usePersonWeek, useWeekRead } from "../week/usePersonWeek";
import { WeekStepper } from "../week/WeekStepper";
import { WeekStrip } from "../week/WeekStrip";
import { MemberWeekContents } from "./MemberWeekContents";
import { ReviewBar } from "./ReviewBar";
import { useReviewSession } from "./useReviewSession";

/** Warms the cache for `next`, so that advancing shows no skeleton. */
function NextWeekPrefetcher({ next: { person, weekStart } }: { next: WeekToReview }): ReactNode {
  useWeekRead(person.id, weekStart);
  useWeekReview(person.id, weekStart);
  useUpvotes(person.id, weekStart);
  return null;
}

export function MemberWeekScreen(): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { currentWeek } = useToday();
  const [{ userId, ...params }, setParams] = useParams<"MemberWeek">();
  const { week } = useChosenWeek(params.week);
  const read = usePersonWeek(userId, week);
  const state = useWeekReview(userId, week);
  const { data } = read;

  const { progress, next, reviewedCount, isDebouncing, advanceQueue } = useReviewSession(userId, week);
  const unreviewed = state?.review ? undefined : data;

  const choice = {
    week,
    onChange: (chosen: string) => setParams({ week: chosen }),
    reports: data?.quarterReports,
  };
  return (
    <Screen
      // Remounting resets the scroll position for each week in the queue.
      key={`${userId} ${reviewedCount}`}
      title={data?.person.name ?? t("teamReport.week")}
      subtitle={[
        formatWeek(week),
        progress && t("teamReport.position", progress),
        state?.review && t("teamReport.reviewed"),
      ]
        .filter(Boolean)
        .join(isPhone ? "\n" : " · ")}
      leading={data && <PersonLink person={data.person} />}
      actions={
        data && (
          <>
            <Chip {...reportStatus(data.report, currentWeek)} />
            {!isPhone && <WeekStepper {...choice} />}
          </>
        )
      }
      footer={
        data &&
        state?.can.review &&
        (unreviewed || next) && (
          <ReviewBar week={unreviewed} next={next} disabled={isDebouncing} onAdvance={advanceQueue} />
        )
      }
    >
      {data && !(isPhone && progress) && <WeekStrip {...choice} />}
      <Loaded read={read}>{(loaded) => <MemberWeekContents week={loaded} state={state} />}</Loaded>
      {next && <NextWeekPrefetcher next={next} />}
    </Screen>
  );
}
