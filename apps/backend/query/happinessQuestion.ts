import type { CompanyId } from "@quarterbeat/domain/ids";
import { questions } from "@quarterbeat/drizzle/reportFormSchema";
import type { SQLWrapper } from "drizzle-orm";
import { type SQL, sql } from "drizzle-orm";

/** The id of the company's built-in question. */
export function selectHappinessQuestionId(companyId: CompanyId | SQLWrapper): SQL {
  return sql`(select asked.id from ${questions} asked where asked.company_id = ${companyId} and asked.is_happiness)`;
}
