import type { FeedEntry, FeedFilter } from "@quarterbeat/contract/feed";
import type { Page } from "@quarterbeat/contract/page";

import type { Actor } from "../../access/actor";
import { canSeeTeam, getVisibleTeam } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import { PAGE_SIZE, toPage } from "../../lib/paging";
import { makeFeedRepository } from "./feedRepository";
import { makeShowEntries } from "./feedSubjects";

const keyOf = ({ at, id }: Pick<FeedEntry, "at" | "id">): string[] => [at, id];

export function makeFeedUsecase(dependencies: Dependencies) {
  const feed = makeFeedRepository(dependencies.db);
  const show = makeShowEntries(dependencies);

  return {
    async list(actor: Actor, { teamId, tag, cursor }: FeedFilter): Promise<Page<FeedEntry>> {
      const teamIds =
        teamId && actor.tree.subtree(getVisibleTeam(actor, teamId).id).filter((id) => canSeeTeam(actor, id));
      const entries: FeedEntry[] = [];
      let next = cursor;
      // It reads on past hidden entries: a short page, or a cursor that named one, would give them away.
      do {
        const listed = await feed.list(actor, { teamIds, tag, cursor: next });
        const shown = await show(actor, listed);
        entries.push(...shown.filter((entry) => entry.id !== entries.at(-1)?.id));
        next = toPage(listed, keyOf).nextCursor ?? undefined;
      } while (next && entries.length <= PAGE_SIZE);
      return toPage(entries, keyOf);
    },
  };
}

export type FeedUsecase = ReturnType<typeof makeFeedUsecase>;
