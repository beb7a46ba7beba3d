import type { JoinRoute } from "@quarterbeat/backend/feature/invite/joinRoute";
import { acceptInviteSchema } from "@quarterbeat/contract/invite";
import type { z } from "zod";

import { accountApi, bodyOf } from "../../api/client";
import { goBack } from "../../navigation/go";
import { refreshAccount } from "../../session/refreshAccount";
import { currentMembership, useSession } from "../../session/useSession";
import { type SchemaForm, useSchemaForm } from "../common/useSchemaForm";

type Fields = z.infer<typeof acceptInviteSchema>;

/** Submitting accepts the invite and opens its company. */
export function useAcceptInviteForm(code: string): SchemaForm<Fields, Fields> {
  const openCompanyId = currentMembership(useSession())?.companyId;
  return useSchemaForm(acceptInviteSchema, { code }, async (json) => {
    const { companyId } = await bodyOf(accountApi<JoinRoute>().invites.accept.$post({ json }));
    if (companyId === openCompanyId) goBack();
    else await refreshAccount(companyId);
  });
}
