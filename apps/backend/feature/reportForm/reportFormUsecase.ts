import type { AddCategory, AddQuestion, Question, ReportForm } from "@quarterbeat/contract/reportForm";
import type { Category } from "@quarterbeat/contract/week";
import type { TeamId } from "@quarterbeat/domain/ids";

import type { Actor } from "../../access/actor";
import { canEditForm } from "../../access/reportForm";
import { leadsTeam } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import type { Creation } from "../../lib/createOnce";
import { assertCanEditForm, makeFormEditor } from "./formEditor";
import { categoryPart, type FormEntry, questionPart } from "./formParts";

function newEntry({ companyId }: Actor, teamId: TeamId | null = null): Omit<FormEntry, "id"> {
  return { companyId, teamId, order: 0, active: true };
}

export function makeReportFormUsecase(dependencies: Dependencies) {
  const categories = makeFormEditor(dependencies, categoryPart(dependencies.db));
  const questions = makeFormEditor(dependencies, questionPart(dependencies.db));

  return {
    async read(actor: Actor, chosenId: TeamId | undefined): Promise<ReportForm> {
      const liveTeamIds = actor.tree.all.filter((team) => !team.archivedAt).map((team) => team.id);
      const editable = [null, ...liveTeamIds].filter((id) => canEditForm(actor, id));
      const teamId = chosenId ?? editable.find((id) => id === null || leadsTeam(actor, id)) ?? null;
      assertCanEditForm(actor, teamId);
      const scope = { companyId: actor.companyId, teamId };
      return {
        teamId,
        editable,
        categories: await categories.list(scope),
        questions: await questions.list(scope),
      };
    },

    addCategory(actor: Actor, { teamId, ...category }: AddCategory): Promise<Creation<Category>> {
      return categories.add(actor, { ...category, ...newEntry(actor, teamId), kind: "custom" });
    },

    addQuestion(actor: Actor, { teamId, ...question }: AddQuestion): Promise<Creation<Question>> {
      return questions.add(actor, { ...question, ...newEntry(actor, teamId), isHappiness: false });
    },

    editCategory: categories.edit,
    editQuestion: questions.edit,
  };
}

export type ReportFormUsecase = ReturnType<typeof makeReportFormUsecase>;
