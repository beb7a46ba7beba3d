import { keyResultProgress } from "@quarterbeat/domain/goal/progress";
import { weekAt } from "@quarterbeat/domain/time/week";
import { formatAgo, formatPercent } from "@quarterbeat/i18n/format";
import { formatValue, formatValues } from "@quarterbeat/i18n/formatValue";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { now, useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { Button } from "../common/Button";
import { Chip } from "../common/Chip";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { UnsentMark } from "../outbox/UnsentMark";
import { CheckInSheet } from "./CheckInSheet";
import { type ShownKeyResult, useCheckIn } from "./checkInWrites";
import { OnlineIconButton } from "./GoalActions";
import { PaceBar } from "./PaceBar";
import { PACE_TONES, PaceChip, StaleChip } from "./PaceChip";

type Props = { keyResult: ShownKeyResult };

function CheckInButton({ keyResult }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const checkIn = useCheckIn(keyResult);
  const { title, unit, startValue, targetValue, currentValue } = keyResult;

  function explain(value: number | null): string {
    const range = { start: formatValue(startValue, unit), target: formatValue(targetValue, unit) };
    if (value === null) return t("checkIn.range", range);
    const percent = formatPercent(keyResultProgress(keyResult, value));
    return t("checkIn.wouldBe", { ...range, value: formatValue(value, unit), percent });
  }

  return (
    <>
      <Button
        variant="soft"
        label={t("checkIn.action")}
        aria-label={t("checkIn.actionNamed", { name: title })}
        onPress={() => setIsOpen(true)}
        className="px-3"
      />
      {isOpen && (
        <CheckInSheet
          title={title}
          submitLabel={t("checkIn.action")}
          unit={unit}
          initial={{ value: currentValue }}
          explain={explain}
          onSave={checkIn}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** What calls for a look, and for its owner the one-tap way to say that nothing moved this week. */
function Flags({ keyResult }: Props): ReactNode {
  const { t } = useTranslation();
  const { user } = useMember();
  const { currentWeek } = useToday();
  const checkIn = useCheckIn(keyResult);
  const { title, ownerId, currentValue, pace, call, stale, lastCheckInAt, can } = keyResult;
  const isUpdated = lastCheckInAt !== null && weekAt(lastCheckInAt, user.timezone) >= currentWeek;
  const isDue = can.checkIn && ownerId === user.id && !isUpdated;
  if (!isDue && !stale && !call && pace === "on_track") return null;
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {call ? (
        <Chip tone={PACE_TONES[call]} label={t("checkIn.called", { pace: t(`goal.pace.${call}`) })} />
      ) : (
        <PaceChip pace={pace} />
      )}
      {stale && <StaleChip />}
      {isDue && (
        <Button
          variant="plain"
          label={t("checkIn.noChange")}
          aria-label={t("checkIn.noChangeNamed", { name: title })}
          onPress={() => checkIn({ value: currentValue, call })}
          className="-my-2 -mr-3 ml-auto"
        />
      )}
    </View>
  );
}

type RowProps = Props & {
  /** On its objective's own screen it names its owner, and is no link. */
  onObjective?: { onEdit(): void };
};

export function KeyResultRow({ keyResult, onObjective }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useMember();
  const { title, currentValue, targetValue, unit, lastCheckInAt, can } = keyResult;
  const facts = [
    formatValues(currentValue, "/", targetValue, unit),
    lastCheckInAt ? formatAgo(lastCheckInAt, now(), user.timezone) : t("keyResult.neverCheckedIn"),
    ...(onObjective ? [keyResult.ownerName] : []),
  ];
  const words = (
    <>
      <Text variant="strong">{title}</Text>
      <Text variant="note">{facts.join(" · ")}</Text>
    </>
  );
  return (
    <View role="group" aria-label={title} className="gap-1.5 border-line border-t py-3">
      <View className="flex-row items-center gap-1">
        {onObjective ? (
          <View className="flex-1">{words}</View>
        ) : (
          <Touchable
            to={["Objective", { id: keyResult.objectiveId }]}
            className="min-h-11 flex-1 justify-center rounded-lg hover:opacity-75"
          >
            {words}
          </Touchable>
        )}
        {keyResult.isUnsent && <UnsentMark className="px-1" />}
        {onObjective && can.edit && (
          <OnlineIconButton
            icon={Pencil}
            label={t("goal.editNamed", { name: title })}
            onPress={onObjective.onEdit}
          />
        )}
        {can.checkIn && <CheckInButton keyResult={keyResult} />}
      </View>
      <PaceBar {...keyResult} label={title} />
      <Flags keyResult={keyResult} />
    </View>
  );
}
