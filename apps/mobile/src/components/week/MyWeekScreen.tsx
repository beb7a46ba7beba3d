import { addWeeks, type WeekStart } from "@quarterbeat/domain/time/week";
import { formatWeek } from "@quarterbeat/i18n/format";
import { type ReactNode, useCallback, useDeferredValue, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { useParams } from "../../navigation/go";
import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { Loaded } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { type AddTarget, addTargets } from "./addTargets";
import { MyWeekCards } from "./MyWeekCards";
import { QuickAddBar } from "./QuickAddBar";
import { reportStatus } from "./reportStatus";
import { SubmitButton } from "./SubmitButton";
import { useChosenWeek } from "./useChosenWeek";
import { usePersonWeek, useWeekRead } from "./usePersonWeek";
import { WeekNotices } from "./WeekNotices";
import { WeekStepper } from "./WeekStepper";
import { WeekStrip } from "./WeekStrip";

/** Keeps next week on the device, so that a Monday without a network opens like any other day. */
function KeepNextWeek(): ReactNode {
  useWeekRead(useMember().user.id, addWeeks(useToday().currentWeek, 1));
  return null;
}

export function MyWeekScreen(): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { currentWeek } = useToday();
  const [params, setParams] = useParams<"MyWeek">();
  const { week, position } = useChosenWeek(params.week);
  const read = usePersonWeek(useMember().user.id, week);
  const { data } = read;
  const [targetKey, setTargetKey] = useState<string>();
  const barInputRef = useRef<TextInput>(null);

  const openWeek = useCallback(
    (chosen: WeekStart): void => setParams({ week: chosen === currentWeek ? undefined : chosen }),
    [setParams, currentWeek],
  );
  // Deferred, so that a changed item paints before the week strip re-renders.
  const reports = useDeferredValue(data?.quarterReports);
  // A `week` parameter means another week than this one, or a link from a notification about the week.
  const isFeedbackFirst = params.week !== undefined;
  const choice = { week, onChange: openWeek, reports };
  // SubmitButton shows the status of a submitted report.
  const status = data && !data.report.submittedAt ? reportStatus(data.report, currentWeek, true) : undefined;
  const isDue = !isPhone && status?.tone === "accent";
  const targets = data?.categories.flatMap((category) => addTargets(category, week, currentWeek)) ?? [];

  function focusQuickAddBar({ key }: AddTarget): void {
    setTargetKey(key);
    barInputRef.current?.focus();
  }

  return (
    <Screen
      title={t("navigation.MyWeek")}
      subtitle={[isPhone && formatWeek(week), position, isDue ? t("week.dueSunday") : status?.label]
        .filter(Boolean)
        .join(" · ")}
      actions={
        <>
          {!isPhone && <WeekStepper {...choice} />}
          {data && <SubmitButton week={data} />}
        </>
      }
      footer={
        isPhone &&
        targets.length > 0 && (
          <QuickAddBar
            targets={targets}
            selectedKey={targetKey}
            onSelectKey={setTargetKey}
            inputRef={barInputRef}
          />
        )
      }
    >
      <WeekStrip {...choice} />
      {data && <WeekNotices week={data} onOpen={openWeek} />}
      <Loaded read={read}>
        {(loaded) => (
          <MyWeekCards week={loaded} isFeedbackFirst={isFeedbackFirst} onSelectTarget={focusQuickAddBar} />
        )}
      </Loaded>
      <KeepNextWeek />
    </Screen>
  );
}
