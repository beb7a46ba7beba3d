import type { TeamId } from "@quarterbeat/domain/ids";
import { LIMITS } from "@quarterbeat/domain/limits";
import { t } from "@quarterbeat/i18n";
import { eq, sql } from "drizzle-orm";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { canEditForm } from "../../access/reportForm";
import { getLiveTeam } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { type Creation, createOnce } from "../../lib/createOnce";
import { makeReorganise } from "../company/reorganise";
import type { FormEntry, FormPart } from "./formParts";

type Change = "added" | "renamed" | "on" | "off";

export function assertCanEditForm(actor: Actor, teamId: TeamId | null): void {
  if (teamId) getLiveTeam(actor, teamId, "teamId");
  assertCan(actor, "editReportForm");
  if (!canEditForm(actor, teamId)) throw new Refusal("forbidden", t("reportForm.errors.notYours"));
}

/** Nothing is ever deleted: an entry that is switched off keeps its past items and answers. */
export function makeFormEditor<Entry extends FormEntry>(dependencies: Dependencies, part: FormPart<Entry>) {
  const reorganise = makeReorganise(dependencies);
  const { table } = part;

  /** What a report in this team has: the company's entries, then the team's. */
  function list({ companyId, teamId }: Pick<FormEntry, "companyId" | "teamId">): Promise<Entry[]> {
    return part.select(
      sql`${table.companyId} = ${companyId} and (${table.teamId} is null or ${table.teamId} = ${teamId})`,
    );
  }

  async function find(id: string): Promise<Entry | undefined> {
    const [entry] = await part.select(eq(sql`${table.id}`, id));
    return entry;
  }

  /** Checks the entry against the rest of its report, and gives the others of its own form. */
  async function fitIn(entry: Entry): Promise<Entry[]> {
    const others = (await list(entry)).filter(({ id }) => id !== entry.id);
    part.check?.(entry, others);
    const siblings = others.filter(({ teamId }) => teamId === entry.teamId);
    if (entry.active && siblings.filter(({ active }) => active).length >= LIMITS.formEntries)
      throw new Refusal("conflict", t(`reportForm.errors.tooMany.${part.name}`, { max: LIMITS.formEntries }));
    return siblings;
  }

  function audit(actor: Actor, change: Change, before: Entry, after: Entry): Promise<void> {
    const text = t(`reportForm.audit.${part.name}.${change}`, {
      before: part.wordsOf(before),
      words: part.wordsOf(after),
      scope: (after.teamId && actor.tree.get(after.teamId)?.name) ?? t("reportForm.audit.company"),
    });
    return dependencies.record("audited", { actor, area: "settings", text });
  }

  function inTurn<Result>(
    requester: Actor,
    teamId: TeamId | null,
    change: (actor: Actor) => Promise<Result>,
  ): Promise<Result> {
    function checked(actor: Actor): Promise<Result> {
      assertCanEditForm(actor, teamId);
      return change(actor);
    }
    return reorganise(requester, checked, { teamId, writtenInPrivate: false, userId: null });
  }

  return {
    list,

    /** It goes last, whatever its `order`. */
    add(requester: Actor, entry: Entry): Promise<Creation<Entry>> {
      return inTurn(requester, entry.teamId, (actor) =>
        createOnce({
          find: () => find(entry.id),
          isOwn: ({ companyId, teamId }) => companyId === entry.companyId && teamId === entry.teamId,
          async create() {
            const [added] = await part.insert({ ...entry, order: (await fitIn(entry)).length });
            await audit(actor, "added", entry, entry);
            return added;
          },
        }),
      );
    },

    async edit(requester: Actor, id: Entry["id"], edits: Partial<Entry>): Promise<Entry> {
      const found = await find(id);
      const { teamId } = orNotFound(found?.companyId === requester.companyId && found);
      return inTurn(requester, teamId, async (actor) => {
        const before = orNotFound(await find(id));
        const after = { ...before, ...edits };
        const siblings = await fitIn(after);
        const form = [...siblings.slice(0, after.order), after, ...siblings.slice(after.order)];
        for (const [order, entry] of form.entries())
          if (entry === after || entry.order !== order) await part.update({ ...entry, order });

        if (part.wordsOf(before) !== part.wordsOf(after)) await audit(actor, "renamed", before, after);
        if (before.active !== after.active) await audit(actor, after.active ? "on" : "off", before, after);
        return { ...after, order: form.indexOf(after) };
      });
    },
  };
}
