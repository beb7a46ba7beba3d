import type { CompanyId, TeamId } from "@quarterbeat/domain/ids";
import { categories, questions } from "@quarterbeat/drizzle/reportFormSchema";
import { t } from "@quarterbeat/i18n";
import { eq, type SQL, sql } from "drizzle-orm";

import { invalidField } from "../../error";
import type { Database } from "../../infra/database/database";
import type { StoredCategory, StoredQuestion } from "./reportFormRepository";

export type FormEntry = {
  id: string;
  companyId: CompanyId;
  teamId: TeamId | null;
  order: number;
  active: boolean;
};

/** All that differs between categories and questions, which are otherwise edited alike. */
export type FormPart<Entry extends FormEntry> = {
  name: "category" | "question";
  table: typeof categories | typeof questions;
  wordsOf(entry: Entry): string;
  /** `others` are the entries that share a report with it. */
  check?(entry: Entry, others: Entry[]): void;
  /** The company's first, each in its order. */
  select(where: SQL | undefined): Promise<Entry[]>;
  insert(entry: Entry): Promise<Entry[]>;
  update(entry: Entry): Promise<unknown>;
};

const IN_ORDER = sql`team_id nulls first, "order", id`;

export function categoryPart(db: Database): FormPart<StoredCategory> {
  return {
    name: "category",
    table: categories,
    wordsOf: (category) => category.name,
    check({ kind, active, name }, others) {
      if (kind !== "custom" && !active) throw invalidField("active", t("reportForm.errors.builtIn"));
      // A report by e-mail finds its categories by name.
      if (others.some((other) => other.name.toLowerCase() === name.toLowerCase()) && active)
        throw invalidField("name", t("reportForm.errors.nameTaken", { name }));
    },
    select: (where) => db.select().from(categories).where(where).orderBy(IN_ORDER),
    insert: (category) => db.insert(categories).values(category).onConflictDoNothing().returning(),
    update: (category) => db.update(categories).set(category).where(eq(categories.id, category.id)),
  };
}

export function questionPart(db: Database): FormPart<StoredQuestion> {
  return {
    name: "question",
    table: questions,
    wordsOf: (question) => question.text,
    select: (where) => db.select().from(questions).where(where).orderBy(IN_ORDER),
    insert: (question) => db.insert(questions).values(question).onConflictDoNothing().returning(),
    update: (question) => db.update(questions).set(question).where(eq(questions.id, question.id)),
  };
}
