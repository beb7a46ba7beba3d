import { memo, type ReactNode, useDeferredValue } from "react";

import { useLayout } from "../../theme/useLayout";
import { Columns } from "../common/Columns";
import { WeekFeedback } from "../feedback/WeekFeedback";
import { MyKeyResultsCard } from "../goal/MyKeyResultsCard";
import { ForYouCard } from "../inbox/ForYouCard";
import { MyKpisCard } from "../kpi/MyKpisCard";
import { SetupChecklist } from "../organisation/SetupChecklist";
import { PulseAnswers } from "../pulse/PulseAnswers";
import { PulseCard } from "../pulse/PulseCard";
import type { AddTarget } from "./addTargets";
import { WeekSection } from "./WeekSection";
import type { ShownWeek } from "./weekWrites";

type WeekProps = { week: ShownWeek };

const FeedbackCard = memo(WeekFeedback);

const PromptCards = memo(function PromptCards({ week }: WeekProps): ReactNode {
  return (
    <>
      <PulseCard week={week} />
      <SetupChecklist />
    </>
  );
});

const SideCards = memo(function SideCards({ week }: WeekProps): ReactNode {
  return (
    <>
      <MyKeyResultsCard week={week.weekStart} />
      <MyKpisCard week={week.weekStart} />
      <ForYouCard />
      <PulseAnswers week={week} editable />
    </>
  );
});

type Props = WeekProps & { isFeedbackFirst: boolean; onSelectTarget(target: AddTarget): void };

export function MyWeekCards({ week, isFeedbackFirst, onSelectTarget }: Props): ReactNode {
  const { isWide } = useLayout();
  // The items paint first. The other cards mount, or re-render, afterwards.
  const deferredWeek = useDeferredValue<ShownWeek | null>(week, null);
  const side = (
    <>
      {isWide && <PromptCards week={deferredWeek ?? week} />}
      {deferredWeek && <SideCards week={deferredWeek} />}
    </>
  );
  return (
    <Columns side={side}>
      {isFeedbackFirst && deferredWeek && <FeedbackCard week={deferredWeek} />}
      {!isWide && <PromptCards week={deferredWeek ?? week} />}
      {week.categories.map((category) => (
        <WeekSection
          key={category.id}
          week={week}
          category={category}
          editable
          onSelectTarget={onSelectTarget}
        />
      ))}
      {!isFeedbackFirst && deferredWeek && <FeedbackCard week={deferredWeek} />}
    </Columns>
  );
}
