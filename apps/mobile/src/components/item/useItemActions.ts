import { editItemSchema, type Item, itemTopic } from "@quarterbeat/contract/item";
import { buildNewItem } from "@quarterbeat/contract/newItem";
import { type Category, teamWeekTopic, weekTopic } from "@quarterbeat/contract/week";
import { itemIdSchema, newId } from "@quarterbeat/domain/ids";
import { type CategoryKind, MOVES, type Move } from "@quarterbeat/domain/item/item";
import type { CalendarDate } from "@quarterbeat/domain/time/calendar";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import type { NewWrite } from "@quarterbeat/outbox/write";

import { useQueueWrite } from "../../outbox/useWrites";
import { confirmByTouch } from "../../services/haptics";
import { now } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { showToast } from "../common/toast";
import type { OwnTeam } from "./audienceOptions";
import { type ItemChange, itemWrite } from "./itemWrites";

type NewItem = {
  text: string;
  weekStart: WeekStart;
  category: Category;
  team: OwnTeam;
  dueDate: CalendarDate | null;
};

type ItemActions = {
  add(item: NewItem): void;
  edit(item: Item, changes: Partial<Item>): void;
  move(item: Item, how: Move, week: WeekStart): void;
  remove(item: Item): void;
};

function describeMove(kind: CategoryKind, how: Move): string {
  if (how === "drop") return t("item.moved.dropped");
  if (kind === "plans") return t("item.moved.progress");
  return t(kind === "problems" ? "item.moved.solved" : "item.moved.done");
}

/** Every change to one's own items. Each shows at once, and reaches the server through the outbox. */
export function useItemActions(): ItemActions {
  const { user } = useMember();
  const queueWrite = useQueueWrite();

  function queue(label: string, input: ItemChange, request: NewWrite["request"], typedText?: string): void {
    const topics = [itemTopic(input.item.id), weekTopic(user.id), teamWeekTopic(input.item.teamId)];
    queueWrite(itemWrite, { label, input, request, topics, typedText });
  }

  function move(item: Item, how: Move, weekStart: WeekStart): void {
    const moved = MOVES[how](item, weekStart);
    const changes = { status: moved.status, lastWeek: moved.lastWeek };
    queue(
      t("outbox.writes.moveItem"),
      { item, changes },
      { method: "POST", path: `/items/${item.id}/${how}`, body: { weekStart } },
      item.text,
    );
    if (how === "reopen") return;
    confirmByTouch();
    showToast(describeMove(item.kind, how), {
      label: t("common.undo"),
      onPress: () => move(moved, "reopen", weekStart),
    });
  }

  return {
    move,

    add({ category, team, ...fields }) {
      const body = { ...fields, id: newId(itemIdSchema), categoryId: category.id, teamId: team.id };
      const item = buildNewItem(body, { author: user, category, team, at: now() });
      queue(
        t("outbox.writes.addItem"),
        { item, changes: {} },
        { method: "POST", path: "/items", body },
        item.text,
      );
    },

    edit(item, changes) {
      const body = editItemSchema.parse(changes);
      queue(
        t("outbox.writes.editItem"),
        { item, changes },
        { method: "PATCH", path: `/items/${item.id}`, body },
        changes.text,
      );
    },

    remove(item) {
      const path = `/items/${item.id}`;
      queue(
        t("outbox.writes.deleteItem"),
        { item, changes: {}, isDeleted: true },
        { method: "DELETE", path },
        item.text,
      );
      showToast(t("item.deleted"), {
        label: t("common.undo"),
        onPress: () =>
          queue(
            t("outbox.writes.restoreItem"),
            { item, changes: {} },
            { method: "POST", path: `${path}/restore` },
            item.text,
          ),
      });
    },
  };
}
