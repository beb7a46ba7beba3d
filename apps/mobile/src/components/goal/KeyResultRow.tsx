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
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { Chip } from "../common/Chip";
import { OnlineIconButton } from "../common/OnlineButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { UnsentMark } from "../outbox/UnsentMark";
import { CheckInSheet } from "./CheckInSheet";
import { type ShownKeyResult, useCheckIn } from "./checkInWrites";
import { NoChangeButton } from "./NoChangeButton";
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

function StatusChips({ keyResult }: Props): ReactNode {
  const { t } = useTranslation();
  const { call, stale } = keyResult;
  return (
    <>
      {call ? (
        <Chip tone={PACE_TONES[call]} label={t("checkIn.called", { pace: t(`goal.pace.${call}`) })} />
      ) : (
        <PaceChip {...keyResult} />
      )}
      {stale && <StaleChip />}
    </>
  );
}

/** Lets the owner check in the current value again, while this week has no check-in. */
function RepeatValueButton({ keyResult }: Props): ReactNode {
  const { user } = useMember();
  const { currentWeek } = useToday();
  const checkIn = useCheckIn(keyResult);
  const { title, ownerId, currentValue, call, lastCheckInAt, shareGone, can } = keyResult;
  const isUpdated = lastCheckInAt !== null && weekAt(lastCheckInAt, user.timezone) >= currentWeek;
  if (!can.checkIn || ownerId !== user.id || isUpdated || shareGone === 0) return null;
  return <NoChangeButton name={title} onPress={() => checkIn({ value: currentValue, call })} />;
}

type RowProps = Props & {
  /** Set on the objective's own screen, where the row shows the owner and does not link to the objective. */
  detail?: { closedAt: string | null; onEdit(): void };
};

export function KeyResultRow({ keyResult, detail }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useMember();
  const { title, ownerId, ownerName, currentValue, targetValue, unit, lastCheckInAt, can } = keyResult;
  const lastUpdate = lastCheckInAt
    ? formatAgo(lastCheckInAt, now(), user.timezone)
    : t("keyResult.neverCheckedIn");
  const summary = (
    <>
      <Text variant="strong">{title}</Text>
      <Text variant="note">{`${formatValues(currentValue, "/", targetValue, unit)} · ${lastUpdate}`}</Text>
    </>
  );
  return (
    <View role="group" aria-label={title} className="gap-1.5 border-line border-t py-3">
      <View className="flex-row items-center gap-1">
        {detail ? (
          <View className="flex-1">{summary}</View>
        ) : (
          <Touchable
            to={["Objective", { id: keyResult.objectiveId }]}
            className="min-h-11 flex-1 justify-center rounded-lg hover:opacity-75"
          >
            {summary}
          </Touchable>
        )}
        {keyResult.isUnsent && <UnsentMark className="px-1" />}
        {can.checkIn && <CheckInButton keyResult={keyResult} />}
      </View>
      <PaceBar {...keyResult} label={title} closedAt={detail?.closedAt} />
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-1.5">
          {detail && (
            <View className="mr-1 max-w-full flex-row items-center gap-1.5">
              <Avatar person={{ id: ownerId, name: ownerName }} size={24} />
              <Text variant="note" numberOfLines={1} className="shrink">
                {ownerName}
              </Text>
            </View>
          )}
          {!detail?.closedAt && <StatusChips keyResult={keyResult} />}
          {!detail && <RepeatValueButton keyResult={keyResult} />}
        </View>
        {detail && can.edit && (
          <OnlineIconButton
            icon={Pencil}
            label={t("goal.editNamed", { name: title })}
            onPress={detail.onEdit}
            className="-my-2.5 -mr-3"
          />
        )}
      </View>
    </View>
  );
}
