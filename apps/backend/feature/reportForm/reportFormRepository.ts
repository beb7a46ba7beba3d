import {
  type CategoryId,
  type CompanyId,
  categoryIdSchema,
  newId,
  type QuestionId,
  questionIdSchema,
} from "@quarterbeat/domain/ids";
import { categories, questions } from "@quarterbeat/drizzle/reportFormSchema";
import { t } from "@quarterbeat/i18n";
import { and, eq, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";

export type StoredCategory = typeof categories.$inferSelect;
export type StoredQuestion = typeof questions.$inferSelect;

const BUILT_IN_KINDS = ["progress", "plans", "problems"] as const;

export function makeReportFormRepository(db: Database) {
  const whereIdMatches = (table: typeof categories | typeof questions) =>
    and(eq(table.companyId, sql.placeholder("companyId")), eq(table.id, sql.placeholder("id")));
  const selectCategory = db.select().from(categories).where(whereIdMatches(categories)).prepare("category");
  const selectQuestion = db.select().from(questions).where(whereIdMatches(questions)).prepare("question");

  return {
    async addBuiltIns(companyId: CompanyId): Promise<void> {
      await db.insert(categories).values(
        BUILT_IN_KINDS.map((kind, order) => ({
          id: newId(categoryIdSchema),
          companyId,
          kind,
          order,
          name: t(`week.sections.${kind}`),
        })),
      );
      await db.insert(questions).values({
        id: newId(questionIdSchema),
        companyId,
        text: t("pulse.builtInQuestion"),
        kind: "stars",
        isHappiness: true,
        order: 0,
      });
    },

    async findCategory(companyId: CompanyId, id: CategoryId): Promise<StoredCategory | undefined> {
      const [category] = await selectCategory.execute({ companyId, id });
      return category;
    },

    async findQuestion(companyId: CompanyId, id: QuestionId): Promise<StoredQuestion | undefined> {
      const [question] = await selectQuestion.execute({ companyId, id });
      return question;
    },
  };
}
