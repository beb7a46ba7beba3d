import type { Page } from "@quarterbeat/contract/page";
import type { Hit, SearchFilter } from "@quarterbeat/contract/search";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { dayNumber, itemLexemes, items, markOf, shelfOf } from "@quarterbeat/drizzle/itemSchema";
import { and, count, desc, eq, isNull, max, min, ne, type SQL, sql } from "drizzle-orm";

import type { Actor } from "../access/actor";
import { whereVisible } from "../access/audience";
import type { Database } from "../infra/database/database";
import { mapPage, toPage, toSinglePage } from "../lib/paging";
import { whereBeyond } from "./byTime";
import { fewVisibleTeams } from "./fewTeams";
import { startsOfWords, whereNameMatches } from "./wordMatch";

/** Tags are taken from this many of the newest items that have a matching one. */
const TAGGED_ITEMS = 200;

function narrowFor(actor: Actor, query: SQL, shelf: SQL): SQL {
  const teamIds = fewVisibleTeams(actor);
  if (!teamIds) return query;
  const marks = [actor.userId, ...teamIds].map(
    (id) => sql`quote_literal(${shelf} || ${markOf(sql`${id}`)})::tsquery`,
  );
  return sql`(${query} && (${sql.join(marks, sql` || `)}))`;
}

export function makeItemSearch(db: Database) {
  /** Goes back through the company's days, and stops at the one that fills the limit. */
  function selectNewest(actor: Actor, { q, cursor }: SearchFilter, sign: "" | "#", limit: number) {
    const isOlder = whereBeyond(cursor, "earlier", items.createdAt, items.id);
    const dayOf = (end: typeof min | typeof max) =>
      db
        .select({ day: dayNumber(end(items.createdAt)) })
        .from(items)
        .where(and(eq(items.companyId, actor.companyId), isOlder));
    const day = sql`days.day`;
    const shelf = shelfOf(sql`${actor.companyId}`, day);
    const ofOneDay = db
      .select({
        id: items.id,
        text: items.text,
        tags: items.tags,
        userId: items.userId,
        weekStart: items.weekStart,
        createdAt: items.createdAt,
      })
      .from(items)
      .where(
        and(
          eq(dayNumber(items.createdAt), day),
          sql`${itemLexemes} @@ ${narrowFor(actor, startsOfWords(q, sql`${shelf} || ${sign}`), shelf)}`,
          // `is true` keeps the planner from reading the company's items by age, once for each day.
          sql`${and(whereVisible(actor, items), isNull(items.deletedAt), ne(items.text, ""), isOlder)} is true`,
        ),
      )
      .orderBy(desc(items.createdAt), desc(items.id))
      .limit(limit)
      .as("of_one_day");
    const { id, text, tags, userId, weekStart, createdAt } = ofOneDay;
    return db
      .select({ id, text, tags, userId, weekStart, createdAt })
      .from(sql`generate_series(${dayOf(max)}, ${dayOf(min)}, -1) with ordinality days (day, position)`)
      .crossJoinLateral(ofOneDay)
      .orderBy(sql`days.position`)
      .limit(limit)
      .as("newest");
  }

  return {
    async item(actor: Actor, filter: SearchFilter, size: number): Promise<Page<Hit>> {
      const newest = selectNewest(actor, filter, "", size + 1);
      const { id, text, weekStart, createdAt } = newest;
      const rows = await db
        .select({ id, text, weekStart, createdAt, ownerName: users.name })
        .from(newest)
        .innerJoin(users, eq(users.id, newest.userId))
        .orderBy(desc(createdAt), desc(id));
      const page = toPage(rows, (row) => [row.createdAt, row.id], size);
      return mapPage(page, (row) => ({ kind: "item", ...row }));
    },

    /** The most used lately come first. */
    async tag(actor: Actor, { q }: SearchFilter, size: number): Promise<Page<Hit>> {
      const newest = selectNewest(actor, { q }, "#", TAGGED_ITEMS);
      const tag = sql<string>`tag`;
      const rows = await db
        .select({ tag })
        .from(newest)
        .crossJoinLateral(sql`unnest(${newest.tags}) tag`)
        .where(whereNameMatches(tag, q))
        .groupBy(tag)
        .orderBy(desc(count()), tag)
        .limit(size);
      return toSinglePage(rows.map((row) => ({ kind: "tag", id: row.tag, text: `#${row.tag}` })));
    },
  };
}
