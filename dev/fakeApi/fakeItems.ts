import { orNotFound, Refusal } from "@quarterbeat/backend/error";
import { addItemSchema, editItemSchema, type Item, moveItemSchema } from "@quarterbeat/contract/item";
import { buildNewItem } from "@quarterbeat/contract/newItem";
import { lifeIn, MOVES, moveToSection, sectionOf } from "@quarterbeat/domain/item/item";
import { extractTags } from "@quarterbeat/domain/item/tags";
import { isWeekLocked, isWeekWritable, type WeekStart } from "@quarterbeat/domain/time/week";
import { Hono } from "hono";
import { z } from "zod";

import { CATEGORIES, TEAM } from "./company";
import { type Caller, type FakeEnv, valid } from "./request";

const moveSchema = z.enum(["finish", "drop", "reopen"]);

function toView(stored: Item, { user, currentWeek }: Caller, week?: WeekStart): Item {
  const item = week ? lifeIn(stored, week) : stored;
  const section = orNotFound(CATEGORIES.find(({ kind }) => kind === sectionOf(item)));
  const isOpenIn = (latest: WeekStart): boolean =>
    item.userId === user.id && !isWeekLocked(latest, currentWeek);
  return {
    ...item,
    categoryId: section.id,
    categoryName: section.name,
    tags: extractTags(item.text),
    can: {
      edit: isOpenIn(item.weekStart),
      move: isOpenIn(item.lastWeek ?? currentWeek) && item === stored,
      removeText: false,
    },
  };
}

function assertOpen(isOpen: boolean): void {
  if (!isOpen) throw new Refusal("week_locked");
}

export function makeFakeItems(): { routes: Hono<FakeEnv>; asOf(week: WeekStart, caller: Caller): Item[] } {
  const items = new Map<string, Item>();
  const deleted = new Set<string>();

  function findOwn(id: string, caller: Caller, evenIfDeleted = false): Item {
    const item = orNotFound((evenIfDeleted || !deleted.has(id)) && items.get(id));
    if (item.userId !== caller.user.id) throw new Refusal("forbidden");
    return toView(item, caller);
  }

  function save(item: Item, caller: Caller): Item {
    const saved = toView({ ...item, updatedAt: caller.now }, caller);
    items.set(item.id, saved);
    return saved;
  }

  const routes = new Hono<FakeEnv>()
    .post("/items", async (c) => {
      const { caller } = c.var;
      const input = valid(addItemSchema, await c.req.json());
      const earlier = items.get(input.id);
      if (earlier && earlier.userId !== caller.user.id) throw new Refusal("id_taken");
      if (earlier) return c.json(toView(earlier, caller));
      assertOpen(isWeekWritable(input.weekStart, caller.currentWeek));
      const category = orNotFound(CATEGORIES.find(({ id }) => id === input.categoryId));
      return c.json(
        save(buildNewItem(input, { author: caller.user, category, team: TEAM, at: caller.now }), caller),
        201,
      );
    })
    .get("/items/:id", (c) => {
      const id = c.req.param("id");
      return c.json(toView(orNotFound(!deleted.has(id) && items.get(id)), c.var.caller));
    })
    .patch("/items/:id", async (c) => {
      const { caller } = c.var;
      const edits = valid(editItemSchema, await c.req.json());
      const item = findOwn(c.req.param("id"), caller);
      assertOpen(Object.keys(edits).every((field) => field === "dueDate") ? item.can.move : item.can.edit);
      const section = orNotFound(CATEGORIES.find(({ id }) => id === (edits.categoryId ?? item.categoryId)));
      return c.json(save(moveToSection({ ...item, ...edits }, section.kind, caller.currentWeek), caller));
    })
    .delete("/items/:id", (c) => {
      const item = findOwn(c.req.param("id"), c.var.caller, true);
      assertOpen(item.can.edit);
      deleted.add(item.id);
      return c.body(null, 204);
    })
    .post("/items/:id/restore", (c) => {
      const item = findOwn(c.req.param("id"), c.var.caller, true);
      assertOpen(item.can.edit);
      deleted.delete(item.id);
      return c.json(item);
    })
    .post("/items/:id/:move", async (c) => {
      const { caller } = c.var;
      const move = orNotFound(moveSchema.safeParse(c.req.param("move")).data);
      const { weekStart } = valid(moveItemSchema, await c.req.json());
      const item = findOwn(c.req.param("id"), caller);
      assertOpen(isWeekWritable(weekStart, caller.currentWeek) && item.can.move);
      return c.json(save(MOVES[move](item, weekStart), caller));
    });

  return {
    routes,
    asOf: (week, caller) =>
      [...items.values()].filter(({ id }) => !deleted.has(id)).map((item) => toView(item, caller, week)),
  };
}
