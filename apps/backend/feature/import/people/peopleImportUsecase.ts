import type { ImportOptions, PeopleImport } from "@quarterbeat/contract/import";
import { inviteIdSchema, newId } from "@quarterbeat/domain/ids";
import { PEOPLE_HEADINGS } from "@quarterbeat/domain/import/columns";
import { LIMITS } from "@quarterbeat/domain/limits";
import { t } from "@quarterbeat/i18n";
import { chunk } from "es-toolkit";

import type { Actor } from "../../../access/actor";
import type { Dependencies } from "../../../dependencies";
import { readTable } from "../../../infra/spreadsheet/readTable";
import { makeInviteRepository } from "../../invite/inviteRepository";
import { makeInviteWriter } from "../../invite/inviteWriter";
import { describeChanges } from "../../member/describeChanges";
import { makeRoster } from "../../member/roster";
import { makeImportRepository } from "../importRepository";
import { makeRunImport } from "../runImport";
import { buildPeoplePlan, type PeoplePlan } from "./peoplePlan";

export function makePeopleImportUsecase(dependencies: Dependencies) {
  const { db, record } = dependencies;
  const repository = makeImportRepository(db);
  const invites = makeInviteRepository(db);
  const inviteWriter = makeInviteWriter(dependencies);
  const roster = makeRoster(dependencies);
  const runImport = makeRunImport(dependencies);

  async function addInvites({ actor, changes }: PeoplePlan): Promise<void> {
    const drafts = changes.flatMap((change) => (change.action === "invite" ? change.invite : []));
    for (const batch of chunk(drafts, LIMITS.invitesAtOnce))
      await inviteWriter.add(
        actor,
        batch.map((draft) => ({ ...draft, id: newId(inviteIdSchema) })),
      );
  }

  async function updateInvites({ actor, changes }: PeoplePlan): Promise<void> {
    const updates = changes.flatMap((change) => (change.action === "updateInvite" ? change.invite : []));
    if (updates.length === 0) return;
    // An admin invite is revoked when its `createdBy` is demoted, so that must be the last admin to set its role.
    for (const { id, ...fields } of updates)
      await invites.update([id], { ...fields, createdBy: actor.userId });
    const text = t("import.audit.invitesUpdated", { count: updates.length });
    await record("audited", { actor, area: "people", text });
  }

  async function updateMembers({ actor, changes }: PeoplePlan): Promise<void> {
    const updates = changes.flatMap((change) => (change.action === "updateMember" ? change : []));
    await roster.place(
      actor.companyId,
      updates.map((update) => update.standing),
    );
    for (const { before, standing } of updates)
      await record("audited", { actor, area: "people", text: describeChanges(before, standing).join(" ") });
  }

  return {
    /** New addresses get unsent invites, never memberships. */
    async importFile(requester: Actor, file: Buffer, options: ImportOptions): Promise<PeopleImport> {
      const table = await readTable(file, { headings: PEOPLE_HEADINGS, requiredColumn: "email" });
      return runImport(requester, options, {
        buildPlan: async (actor) => buildPeoplePlan(actor, table, await repository.readPeople(actor)),
        async applyPlan(plan) {
          await addInvites(plan);
          await updateInvites(plan);
          await updateMembers(plan);
        },
      });
    },
  };
}

export type PeopleImportUsecase = ReturnType<typeof makePeopleImportUsecase>;
