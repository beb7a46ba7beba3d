import { itemTextSchema } from "@quarterbeat/contract/item";
import type { TeamId } from "@quarterbeat/domain/ids";
import { itemLines } from "@quarterbeat/domain/item/lines";
import type { CalendarDate } from "@quarterbeat/domain/time/calendar";
import { useState } from "react";

import { useMember } from "../../session/useSession";
import { useDraft } from "../common/useDraft";
import type { OwnTeam } from "../item/audienceOptions";
import { useItemActions } from "../item/useItemActions";
import type { AddTarget } from "./addTargets";

export type QuickAddState = {
  text: string;
  setText(text: string): void;
  error: string | undefined;
  dueDate: CalendarDate | null;
  setDueDate(date: CalendarDate | null): void;
  team: OwnTeam | undefined;
  setTeamId(id: TeamId): void;
  /** Adds an item for each line. If one is refused, none is added and the text stays. */
  submit(): void;
};

export function useQuickAdd(draftName: string, { category, weekStart }: AddTarget): QuickAddState {
  const member = useMember();
  const { add } = useItemActions();
  const [text, setText] = useDraft(`quick-add:${draftName}`);
  const [dueDate, setDueDate] = useState<CalendarDate | null>(null);
  const [teamId, setTeamId] = useState<TeamId>();

  const team =
    member.teams.find(({ id }) => id === (category.teamId ?? teamId)) ??
    member.teams.find(({ id }) => id === member.teamId);
  const lines = itemLines(text);
  const error = lines.map((line) => itemTextSchema.safeParse(line).error?.issues[0]?.message).find(Boolean);

  function submit(): void {
    if (error || !team) return;
    for (const line of lines)
      add({ text: line, weekStart, category, team, dueDate: category.kind === "progress" ? null : dueDate });
    setText("");
    setDueDate(null);
  }
  return { text, setText, error, dueDate, setDueDate, team, setTeamId, submit };
}
