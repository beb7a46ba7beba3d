import { inCompany } from "@quarterbeat/contract/companyLink";
import { type Destination, pathTo } from "@quarterbeat/contract/links";
import type { CompanyId } from "@quarterbeat/domain/ids";

import type { Settings } from "../../settings";

export type LinkTo = (...destination: Destination) => string;

/** Makes full addresses that open a screen in one company. */
export function linksInto(companyId: CompanyId, { PUBLIC_URL }: Settings): LinkTo {
  return (...destination) => PUBLIC_URL + inCompany(companyId, pathTo(...destination));
}
