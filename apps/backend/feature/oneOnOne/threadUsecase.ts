import type { DirectoryFilter } from "@quarterbeat/contract/directory";
import {
  type ListedThread,
  ONE_ON_ONES_TOPIC,
  type OpenThread,
  type Partner,
  type Thread,
} from "@quarterbeat/contract/oneOnOne";
import type { Page, PageQuery } from "@quarterbeat/contract/page";
import type { ThreadId } from "@quarterbeat/domain/ids";
import { members } from "@quarterbeat/drizzle/organisationSchema";
import { t } from "@quarterbeat/i18n";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { orHiddenPerson } from "../../access/colleagues";
import { makeManagerLookup } from "../../access/managerLookup";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { isAnyOf } from "../../infra/database/conditions";
import type { Creation } from "../../lib/createOnce";
import { toPage } from "../../lib/paging";
import { makeDirectReportQuery } from "../../query/directReportQuery";
import { makePairLookup } from "./pairLookup";
import { makeThreadRepository, omitMessageText } from "./threadRepository";

export function makeThreadUsecase(dependencies: Dependencies) {
  const { db, transaction, clock, actors, announce } = dependencies;
  const threads = makeThreadRepository(db);
  const pairs = makePairLookup(dependencies);
  const managers = makeManagerLookup(db, actors);
  const directReports = makeDirectReportQuery(db);

  async function start(actor: Actor, input: OpenThread): Promise<boolean> {
    const { companyId } = actor;
    const isManager = input.managerId === actor.userId;
    const partner = orNotFound(await actors.find(companyId, isManager ? input.memberId : input.managerId));
    if (!(await (isManager ? pairs.isManagerOf(actor, partner) : pairs.isManagerOf(partner, actor)))) {
      orHiddenPerson(actor, partner);
      throw new Refusal("forbidden", t("oneOnOne.errors.notAPair"));
    }
    await announce(companyId, [ONE_ON_ONES_TOPIC], { only: [input.managerId, input.memberId] });
    return threads.add({ ...input, companyId, activeAt: clock.now() });
  }

  return {
    countUnread: threads.countUnread,

    async get(actor: Actor, id: ThreadId): Promise<Thread> {
      return omitMessageText(orNotFound(await threads.findOwn(actor, id)));
    },

    async list(actor: Actor, { cursor }: PageQuery): Promise<Page<ListedThread>> {
      return toPage(await threads.listOwn(actor, cursor), ({ activeAt, id }) => [activeAt, id]);
    },

    /** The actor's managers, and then their own people. */
    async listPartners(actor: Actor, filter: DirectoryFilter): Promise<Page<Partner>> {
      const { userId } = actor;
      assertCan(actor, "write");
      const managerIds = (filter.cursor ? [] : await managers.listManagers(actor)).map((each) => each.userId);
      const found = await threads.listPeople(actor, isAnyOf(members.userId, managerIds), filter);
      const above = found.map((person) => ({ person, managerId: person.id, memberId: userId }));
      const people = await threads.listPeople(actor, await directReports.whereReportsTo(actor), filter);
      const below = people.map((person) => ({ person, managerId: userId, memberId: person.id }));
      const page = toPage(below, ({ person }) => person);
      return { ...page, data: [...above, ...page.data] };
    },

    /** Two people have one thread. Whoever opens it a second time gets the first. */
    open(actor: Actor, input: OpenThread): Promise<Creation<Thread>> {
      assertCan(actor, "write");
      if (![input.managerId, input.memberId].includes(actor.userId))
        throw new Refusal("forbidden", t("oneOnOne.errors.notYours"));
      return transaction(async () => {
        const isNew = !(await threads.findOwnOf(actor, input)) && (await start(actor, input));
        const thread = await threads.findOwnOf(actor, input);
        if (!thread) throw new Refusal("id_taken");
        return { record: omitMessageText(thread), isNew };
      });
    },
  };
}

export type ThreadUsecase = ReturnType<typeof makeThreadUsecase>;
