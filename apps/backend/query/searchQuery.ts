import type { Page } from "@quarterbeat/contract/page";
import {
  FIRST_HITS,
  HIT_KINDS,
  type Hit,
  type HitKind,
  type SearchFilter,
} from "@quarterbeat/contract/search";

import type { Actor } from "../access/actor";
import type { Database } from "../infra/database/database";
import { mapPage, PAGE_SIZE, toSinglePage } from "../lib/paging";
import { makeDirectoryQuery } from "./directoryQuery";
import { makeGoalSearch } from "./goalSearch";
import { makeItemSearch } from "./itemSearch";

type Finder = (actor: Actor, filter: SearchFilter, size: number) => Promise<Page<Hit>>;

export function makeSearchQuery(db: Database) {
  const directory = makeDirectoryQuery(db);
  const find: Record<HitKind, Finder> = {
    ...makeItemSearch(db),
    ...makeGoalSearch(db),
    async person(actor, filter) {
      const page = await directory.list(actor, filter);
      return mapPage(page, ({ id, name }) => ({ kind: "person", id, text: name }));
    },
  };

  return {
    async search(actor: Actor, filter: SearchFilter): Promise<Page<Hit>> {
      if (filter.q === "") return toSinglePage([]);
      if (filter.kind || filter.cursor) return find[filter.kind ?? "item"](actor, filter, PAGE_SIZE);
      const [items, ...others] = await Promise.all([
        find.item(actor, filter, PAGE_SIZE),
        ...HIT_KINDS.filter((kind) => kind !== "item").map((kind) => find[kind](actor, filter, FIRST_HITS)),
      ]);
      return { ...items, data: [...others.flatMap((page) => page.data.slice(0, FIRST_HITS)), ...items.data] };
    },
  };
}

export type SearchQuery = ReturnType<typeof makeSearchQuery>;
