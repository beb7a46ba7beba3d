import { getTeamFields } from "@quarterbeat/contract/newItem";
import { formatDay } from "@quarterbeat/i18n/format";
import Calendar from "lucide-react-native/icons/calendar";
import Eye from "lucide-react-native/icons/eye";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useMember } from "../../session/useSession";
import { Chip } from "../common/Chip";
import { DueDateSheet } from "../common/DueDateSheet";
import { PickerSheet } from "../common/PickerSheet";
import { Touchable } from "../common/Touchable";
import { audienceOptions, describeAudience } from "../item/audienceOptions";
import type { AddTarget } from "./addTargets";
import type { QuickAddState } from "./useQuickAdd";

/** The due date of the item being typed and, for someone in several teams, who will see it. */
export function QuickAddOptions({
  target: { category },
  state,
}: {
  target: AddTarget;
  state: QuickAddState;
}): ReactNode {
  const { t } = useTranslation();
  const { teams } = useMember();
  const [open, setOpen] = useState<"date" | "audience">();
  const close = (): void => setOpen(undefined);
  const { dueDate, team } = state;
  const offered = teams.filter(({ id }) => id === (category.teamId ?? id));
  return (
    <View className="flex-row gap-2">
      {category.kind !== "progress" && (
        <Touchable onPress={() => setOpen("date")} className="min-h-11 justify-center rounded-xl">
          <Chip
            icon={Calendar}
            tone={dueDate ? "accent" : "neutral"}
            label={dueDate ? formatDay(dueDate) : t("item.dueDate")}
          />
        </Touchable>
      )}
      {team && teams.length > 1 && (
        <Touchable onPress={() => setOpen("audience")} className="min-h-11 shrink justify-center rounded-xl">
          <Chip icon={Eye} label={describeAudience(getTeamFields(team).audience)} />
        </Touchable>
      )}
      {open === "date" && <DueDateSheet value={dueDate} onChange={state.setDueDate} onClose={close} />}
      {open === "audience" && (
        <PickerSheet
          title={t("item.audience")}
          options={audienceOptions(offered)}
          value={team?.id}
          onPick={state.setTeamId}
          onClose={close}
        />
      )}
    </View>
  );
}
