import type { WeekToReview } from "@quarterbeat/contract/review";
import { formatWeek } from "@quarterbeat/i18n/format";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { goBack, useParams } from "../../navigation/go";
import { useToday } from "../../session/clock";
import { useLayout } from "../../theme/useLayout";
import { Chip } from "../common/Chip";
import { Loaded } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { showToast } from "../common/toast";
import { useWeekReview } from "../feedback/useWeekReview";
import { PersonLink } from "../person/PersonLink";
import { reportStatus } from "../week/reportStatus";
import { useChosenWeek } from "../week/useChosenWeek";
import { usePersonWeek, useWeekRead } from "../week/usePersonWeek";
import { WeekStepper } from "../week/WeekStepper";
import { WeekStrip } from "../week/WeekStrip";
import { MemberWeekContents } from "./MemberWeekContents";
import { ReviewBar } from "./ReviewBar";
import { useReviewQueue } from "./useReviewQueue";

/** Loads the next week while this one is being read, so that moving on takes no time. */
function ReadAhead({ next: { person, weekStart } }: { next: WeekToReview }): ReactNode {
  useWeekRead(person.id, weekStart);
  useWeekReview(person.id, weekStart);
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

  const queue = useReviewQueue();
  const [reviewedCount, setReviewedCount] = useState(0);
  const index = queue.weeks.findIndex(({ person, weekStart }) => person.id === userId && weekStart === week);
  const next = queue.weeks[index + 1] ?? (index > 0 ? queue.weeks[0] : undefined);
  const place =
    index >= 0 &&
    t("teamReport.place", { place: reviewedCount + index + 1, count: reviewedCount + queue.count });
  const unreviewed = state?.review ? undefined : data;

  function moveOn(hasReviewed: boolean): void {
    if (hasReviewed && index >= 0) setReviewedCount(reviewedCount + 1);
    if (next) {
      setParams({ userId: next.person.id, week: next.weekStart });
    } else {
      showToast(t("teamReport.allReviewed"));
      goBack();
    }
  }

  const choice = {
    week,
    onChange: (chosen: string) => setParams({ week: chosen }),
    reports: data?.quarterReports,
  };
  return (
    <Screen
      // Each week to review starts at the top.
      key={`${userId} ${reviewedCount}`}
      title={data?.person.name ?? t("teamReport.week")}
      subtitle={[formatWeek(week), place, state?.review && t("teamReport.reviewed")]
        .filter(Boolean)
        .join(" · ")}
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
        (unreviewed || next) && <ReviewBar week={unreviewed} next={next} onMoveOn={moveOn} />
      }
    >
      {data && !isPhone && <WeekStrip {...choice} />}
      <Loaded read={read}>{(loaded) => <MemberWeekContents week={loaded} state={state} />}</Loaded>
      {next && <ReadAhead next={next} />}
    </Screen>
  );
}
