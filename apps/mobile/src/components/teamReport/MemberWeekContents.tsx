import type { WeekReview } from "@quarterbeat/contract/review";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLayout } from "../../theme/useLayout";
import { Columns } from "../common/Columns";
import { Figures } from "../common/Figures";
import { AskButton } from "../feedback/AskButton";
import { UpvoteButton } from "../feedback/UpvoteButton";
import { WeekFeedback } from "../feedback/WeekFeedback";
import { WeekCheckInsCard } from "../goal/WeekCheckInsCard";
import { OneOnOneButton } from "../oneOnOne/OneOnOneButton";
import { PulseAnswers } from "../pulse/PulseAnswers";
import type { ShownWeek } from "../week/weekWrites";
import { MemberWeekItems } from "./MemberWeekItems";
import { happinessFigure, plansFigure } from "./weekFigures";

const ACTION = "grow basis-24 px-2";

export function MemberWeekContents({
  week,
  state,
}: {
  week: ShownWeek;
  state: WeekReview | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { person, weekStart, measures, pulse } = week;

  const overview = (
    <>
      {measures && (
        <Figures
          figures={[
            plansFigure(measures),
            { label: t("teamReport.figures.overdue"), value: measures.overdue },
            happinessFigure(pulse.find((entry) => entry.isHappiness)?.stars ?? null),
          ]}
        />
      )}
      {state?.can.upvote && (
        <View className="flex-row flex-wrap gap-2">
          <UpvoteButton person={person} week={weekStart} className={ACTION} />
          {state.can.discuss && <AskButton person={person} week={weekStart} className={ACTION} />}
          {state.oneOnOne && <OneOnOneButton pair={state.oneOnOne} className={ACTION} />}
        </View>
      )}
    </>
  );
  const side = (
    <>
      {isWide && overview}
      <WeekFeedback week={week} />
      <PulseAnswers week={week} />
      <WeekCheckInsCard userId={person.id} week={weekStart} />
    </>
  );
  return (
    <Columns side={side}>
      {!isWide && overview}
      <MemberWeekItems week={week} />
    </Columns>
  );
}
