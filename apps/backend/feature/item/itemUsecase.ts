import type { AddItem, EditItem, Item } from "@quarterbeat/contract/item";
import type { ItemId } from "@quarterbeat/domain/ids";
import { beginLife, MOVES, type Move, moveToSection, redate } from "@quarterbeat/domain/item/item";
import { mention } from "@quarterbeat/domain/organisation/audit";
import { isWeekWritable, type WeekStart, weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { formatWeek } from "@quarterbeat/i18n/format";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { isPrivateEdit } from "../../access/audience";
import { itemAbilities, requireVisibleItem } from "../../access/items";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { type Creation, createOnce } from "../../lib/createOnce";
import { makeReportFormRepository } from "../reportForm/reportFormRepository";
import { makeItemChoices } from "./itemChoices";
import { makeItemReader } from "./itemReader";
import { makeItemRepository, type StoredItem } from "./itemRepository";
import { makeItemWriter } from "./itemWriter";

function isOwnItem(actor: Actor, item: StoredItem): boolean {
  return item.companyId === actor.companyId && item.userId === actor.userId;
}

export function makeItemUsecase(dependencies: Dependencies) {
  const { db, transaction, clock, record } = dependencies;
  const items = makeItemRepository(db);
  const reportForm = makeReportFormRepository(db);
  const reader = makeItemReader(dependencies);
  const writer = makeItemWriter(dependencies);
  const choose = makeItemChoices(dependencies);

  const getCurrentWeek = (actor: Actor): WeekStart => weekAt(clock.now(), actor.timezone);

  function assertWeekIsWritable(actor: Actor, week: WeekStart): void {
    if (!isWeekWritable(week, getCurrentWeek(actor)))
      throw new Refusal("week_locked", t("item.errors.weekClosed"));
  }

  function assertUnlocked(actor: Actor, item: StoredItem, ability: "edit" | "move"): void {
    if (!itemAbilities(actor, item, getCurrentWeek(actor))[ability]) throw new Refusal("week_locked");
  }

  async function lockOwn(actor: Actor, id: ItemId): Promise<StoredItem> {
    const item = requireVisibleItem(actor, await items.lock(id));
    assertCan(actor, "write");
    if (item.userId !== actor.userId) throw new Refusal("forbidden", t("item.errors.notYours"));
    return item;
  }

  async function saveItem(actor: Actor, before: StoredItem, after: StoredItem): Promise<Item> {
    await writer.change(before, after);
    return reader.getUnchecked(actor, after.id);
  }

  async function insertItem(actor: Actor, input: AddItem): Promise<StoredItem | undefined> {
    assertWeekIsWritable(actor, input.weekStart);
    const category = await choose.category(actor, input.categoryId);
    const [item] = await writer.add([
      {
        ...input,
        ...beginLife(category.kind, input.weekStart),
        ...choose.team(actor, input.teamId ?? category.teamId ?? actor.homeTeamId, category),
        keyResultId: await choose.keyResult(actor, input.keyResultId),
        companyId: actor.companyId,
        userId: actor.userId,
        source: "app",
      },
    ]);
    return item;
  }

  async function changeCategoryAndTeam(
    actor: Actor,
    item: StoredItem,
    { categoryId, teamId }: EditItem,
  ): Promise<StoredItem> {
    if (!categoryId && !teamId) return item;
    const category = categoryId
      ? await choose.category(actor, categoryId)
      : orNotFound(await reportForm.findCategory(actor.companyId, item.categoryId));
    const moved = categoryId ? moveToSection(item, category.kind, getCurrentWeek(actor)) : item;
    const newTeamId = teamId ?? category.teamId ?? item.teamId;
    const keepsTeam = newTeamId === item.teamId && (category.teamId ?? newTeamId) === newTeamId;
    return {
      ...moved,
      ...(!keepsTeam && choose.team(actor, newTeamId, category)),
      categoryId: moved.kind === category.kind ? category.id : item.categoryId,
    };
  }

  return {
    add(actor: Actor, input: AddItem): Promise<Creation<Item>> {
      assertCan(actor, "write");
      return transaction(async () => {
        const { isNew } = await createOnce({
          find: () => items.find(input.id),
          isOwn: (item) => isOwnItem(actor, item),
          create: () => insertItem(actor, input),
        });
        return { record: await reader.getUnchecked(actor, input.id), isNew };
      });
    },

    /** Changes only the fields given, so that edits from two devices merge. */
    edit(actor: Actor, id: ItemId, { dueDate, ...edits }: EditItem): Promise<Item> {
      return transaction(async () => {
        const item = await lockOwn(actor, id);
        assertUnlocked(actor, item, Object.keys(edits).length > 0 ? "edit" : "move");
        const edited = {
          ...(await changeCategoryAndTeam(actor, item, edits)),
          text: edits.text ?? item.text,
          keyResultId:
            edits.keyResultId === undefined
              ? item.keyResultId
              : await choose.keyResult(actor, edits.keyResultId),
        };
        if (edited.text !== item.text) edited.writtenInPrivate = isPrivateEdit(actor, edited);
        const dated = dueDate === undefined ? edited : redate(edited, dueDate, getCurrentWeek(actor));
        return saveItem(actor, item, dated);
      });
    },

    move(actor: Actor, id: ItemId, move: Move, week: WeekStart): Promise<Item> {
      return transaction(async () => {
        const item = await lockOwn(actor, id);
        assertWeekIsWritable(actor, week);
        assertUnlocked(actor, item, "move");
        return saveItem(actor, item, MOVES[move](item, week));
      });
    },

    remove(actor: Actor, id: ItemId): Promise<void> {
      return transaction(async () => {
        const stored = await items.lock(id);
        if (stored?.deletedAt && isOwnItem(actor, stored)) return;
        const item = await lockOwn(actor, id);
        assertUnlocked(actor, item, "edit");
        await writer.change(item, { ...item, deletedAt: clock.now() });
      });
    },

    /** Undoes a deletion. The likes stay gone. */
    restore(actor: Actor, id: ItemId): Promise<Item> {
      return transaction(async () => {
        const found = await items.lock(id);
        const item = orNotFound(found && isOwnItem(actor, found) && found);
        assertCan(actor, "write");
        assertUnlocked(actor, item, "edit");
        return saveItem(actor, item, { ...item, deletedAt: null });
      });
    },

    /** For words that should never have been written. The item still counts, so locked weeks keep their numbers. */
    removeText(actor: Actor, id: ItemId): Promise<Item> {
      return transaction(async () => {
        const item = requireVisibleItem(actor, await items.lock(id));
        assertCan(actor, "administer");
        const text = t("item.audit.textRemoved", {
          person: mention(item.userId),
          week: formatWeek(item.weekStart),
        });
        await record("audited", { actor, area: "privacy", text });
        return saveItem(actor, item, { ...item, text: "" });
      });
    },
  };
}

export type ItemUsecase = ReturnType<typeof makeItemUsecase>;
