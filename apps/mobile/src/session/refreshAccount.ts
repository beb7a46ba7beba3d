import type { AccountRoute } from "@quarterbeat/backend/feature/account/accountRoute";
import type { Me } from "@quarterbeat/contract/account";
import type { CompanyId } from "@quarterbeat/domain/ids";

import { accountApi, bodyOf } from "../api/client";
import { updateAccount } from "./sessionStore";

/** Reads the person's name, companies and roles again, and can open one of those companies. */
export async function refreshAccount(open?: CompanyId): Promise<Me> {
  const me = await bodyOf(accountApi<AccountRoute>().me.$get());
  await updateAccount(me, open);
  return me;
}
