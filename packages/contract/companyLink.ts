import type { CompanyId } from "@quarterbeat/domain/ids";

export const COMPANY_PARAM = "company";

/** For links from outside the app: a person may have several companies, and another one open. */
export function inCompany(companyId: CompanyId, path: string): string {
  return `${path}${path.includes("?") ? "&" : "?"}${COMPANY_PARAM}=${companyId}`;
}
